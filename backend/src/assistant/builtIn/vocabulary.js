export function splitWords(text) {
  return text.split(/\s+/).filter(Boolean);
}

/** Words that never change which figure a question asks for. */
export const FILLER_WORDS = new Set(
  splitWords(`a about actually again all already also altogether am amount an and any anything
    approximately are as assistant at be been bideworth but by calculate can check could current
    currently display do does did doing done exactly far figure find for from get give got had has
    have hello hey hi how i id if im in info is it its ive just kindly know latest let like list look
    looking looks many me mine moment much my need now number of oh ok okay on or out overall overview
    please quick quickly question really remind right roughly s see show so stand status still sum summary
    summarise summarize tell thank thanks that the then there these this those to total u up us want was we were our
    what whether which with wonder wondering yet you being having does able available
    around basically curious currently entire got gotta help honestly maybe precisely recorded say
    some something sure think understand update well would your
    accountant advise appreciate complete exact needs snapshot thoughts wants ask asking bit bother confirm dear erm er excuse fetch greetings guess
    heya hiya hmm idea indicate inform information interested kind little madam mind nervous
    possible provide pull reckon rough sir sorry uh um umm view wanted wish worried yeah yes yo`),
);

// Each list holds the further words that one intent can safely ignore.
export const NET_WORTH_WORDS =
  splitWords(`net worth wealth wealthy rich assets debts liabilities minus money
  everything own add adds added together combined across accounts value financial position finances grand come comes
  whole entire picture bottom line together counting including big headline fortune capital
  situation state financially millionaire stack possess tot totals`);
export const BALANCE_WORDS =
  splitWords(`balance balances account accounts money funds left available hold held
  holding sitting worth value valued each every across outstanding remaining breakdown where big keep
  pay off size them most biggest largest highest lowest saldo banks contain contains
  stashed sat inside linked connected different various individual separately standing`);
export const CHARGE_WORDS =
  splitWords(`unexpected unusual suspicious strange weird odd dodgy surprise
  surprising unknown unfamiliar unrecognised unrecognized flagged fraud fraudulent charge charged
  charges overcharged payment payments transaction transactions activity spending subscription
  subscriptions bills price prices gone go went increase increased increases rise rises new recent
  recently lately card cards account accounts should review worry aware dont recognise recognize
  something unexpectedly spot spotted noticed seen free trial trials ended expect didnt more expensive
  fishy sketchy shady funny wrong off going anyone they shouldnt scam scammed billed hike hikes ordinary
  being sneaky hidden fees bank statement twice double duplicate duplicated fee taken detect detected found popped
  happening happened alerts anomalies irregular errors mistakes notice unauthorised unauthorized coming money`);
export const SPENDING_WORDS =
  splitWords(`spend spends spent spending pay paid paying payment payments cost
  costs charge charged charges expenses expenditure outgoings purchases transactions bill bills money
  go goes gone went where during over across accounts ever time times often blow blown loads lot feel blew drop dropped
  add billed taken took take given gave shop shopped buy bought stuff worth splash splashed sent send most
  waste wasted burn burned fork forked tot totting adding totals outgoing outflow outlay expense
  purchase purchased transaction order orders ordered ride rides handed debited costing
  damage breakdown everything`);

const STAY_WORDS = splitWords(`day days night nights midnights time long longer more spend spent
  spending stay stayed staying visit visited go going use used left remain remaining remains limit
  limits threshold allowance allowed over under within near nearing close approaching exceed exceeded
  exceeding hit hitting reach reached before until without become becoming trigger triggering tax
  resident residency residence safe safely risk count counts counted may rule 183 too closest nearest nearly almost gone
  cap quota maximum max room spare good fine able get getting run running using passed cross crossed
  crossing above below permitted legally fiscal accumulated enough clock consider cutoff
  duration length play`);
export const DAY_WORDS = [
  ...STAY_WORDS,
  ...splitWords(`country countries each every per where most tally logged recorded clocked racked
    breakdown present physically lived when leave must situation position considered
  danger headroom sleep slept live counter tracker totals split remained presence
  pay paying taxes taxed classed treated qualify
  becomes`),
];
export const TRIP_WORDS = [
  ...STAY_WORDS,
  ...splitWords(`trip travel travelling traveling fly flying holiday vacation visiting went head heading
    plan planning planned thinking considering book booked booking arrive arriving land leave leaving
    return returning back come coming start starting beginning will would ill should take takes put puts
    push pushes make makes tip cause break breach affect happens happen fine alright possible problem problems
    issue trouble schengen overstay whole entire work able evaluate simulate assess test plans intend
  hoping wise must impact off doable feasible allowed manage squeeze fit`),
];
export const SCHENGEN_WORDS = [
  ...STAY_WORDS,
  ...splitWords(`schengen europe eu area zone 90 180 90/180 90-180 visa free window rolling last past
    overstay overstayed overstaying when leave must run available calculator balance situation where european
  reset resets renew back counter compliant legal enter entry tourist countries`),
];
export const RULE_WORDS = [
  ...STAY_WORDS,
  ...splitWords(`rules test tests law laws criteria requirements conditions work works explain describe
    decide decides determine determines determined define defines definition counting statutory srt
    substantial presence make makes someone person one considered consider treat treated qualify when
    would will take takes needed required after fiscal purposes arrival departure travel apply land arrive leave
  fly flying transit layover partial part half full becomes figured calculated system year start starts who people individual foreigner expat
  begin begins end ends dates period minimum regulations regulation qualifies classed deemed`),
];
export const CHECKUP_WORDS =
  splitWords(`tax taxes checkup health issue issues problem problems warning warnings
  attention needs fix fixing worry worried should wrong clear good everything open outstanding pending task
  tasks todo action actions priority run sort deal say says result results wise urgent order aware things risks
  fine alright flags red concerns concerned situation missing unassigned days no country advisor
  waiting side front left anywhere position risk review affairs standing compliant compliance
  exposure exposed trouble danger safe countries alerts items checklist track top shape stuff`);

/** Words that change which figure is asked for. Unless an intent reads one, the question is declined. */
export const QUALIFIER_PATTERN =
  /\b(average|per|each|every|monthly|weekly|not|no|never|except|exclud\w+|ignor\w+|without|minus|only|apart|other|outside|away|abroad|than|compared?|vs|versus|biggest|largest|smallest|least|will|should|when|why|first|half|early|mid|late|end|end(s|ing)|finish\w*|twice|few|couple|several|\w+teen|(twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|last|past|next|since|before|after|until|ago|days?|weeks?|weekends?|months?|years?|(mon|tues|wednes|thurs|fri|satur|sun)days?|christmas|easter|summer|winter|spring|autumn|20\d\d)\b|^[\d. ]+$|\p{Sc}/u;

export const KNOWN_WORDS = new Set([
  ...FILLER_WORDS,
  ...NET_WORTH_WORDS,
  ...BALANCE_WORDS,
  ...CHARGE_WORDS,
  ...SPENDING_WORDS,
  ...DAY_WORDS,
  ...TRIP_WORDS,
  ...SCHENGEN_WORDS,
  ...RULE_WORDS,
  ...CHECKUP_WORDS,
]);
