export function splitWords(text) {
  return text.split(/\s+/).filter(Boolean);
}

/** Words that never change which figure a question asks for. */
export const FILLER_WORDS = new Set(
  splitWords(`
    a able about accountant actually advise again all already also altogether am amount an and
    any anything appreciate approximately are around as ask asking assistant at available
    basically be been being bideworth bit bother but by calculate can check complete confirm
    could curious current currently dear did display do does doing done entire er erm exact
    exactly excuse fetch figure find for from get give got gotta greetings guess had has have
    having hello help hey heya hi hiya hmm honestly how i id idea if im in indicate info inform
    information interested is it its ive just kind kindly know latest let like list little look
    looking looks madam many maybe me mind mine moment much my need needs nervous now number of
    oh ok okay on or our out overall overview please possible precisely provide pull question
    quick quickly really reckon recorded remind right rough roughly s say see show sir snapshot
    so some something sorry stand status still sum summarise summarize summary sure tell thank
    thanks that the then there these think this those thoughts to total u uh um umm understand
    up update us view want wanted wants was we well were what whether which wish with wonder
    wondering worried would yeah yes yet yo you your`),
);

// Each list holds the further words that one intent can safely ignore.
export const NET_WORTH_WORDS = splitWords(`
    accounts across add added adds assets big bottom capital combined come comes counting debts
    everything finances financial financially fortune grand headline including liabilities line
    millionaire minus money net own picture position possess rich situation stack state together
    tot totals value wealth wealthy whole worth`);
export const BALANCE_WORDS = splitWords(`
    account accounts across balance balances banks big biggest breakdown connected contain
    contains different each every funds held highest hold holding individual inside keep largest
    left linked lowest money most off outstanding pay remaining saldo sat separately sitting
    size standing stashed them value valued various where worth`);
export const CHARGE_WORDS = splitWords(`
    account accounts activity alerts anomalies anyone aware bank billed bills card cards charge
    charged charges coming detect detected didnt dodgy dont double duplicate duplicated ended
    errors expect expensive fee fees fishy flagged found fraud fraudulent free funny go going
    gone happened happening hidden hike hikes increase increased increases irregular lately
    merchant merchants mistakes money more new notice noticed odd off ordinary overcharged payment payments popped
    price prices recent recently recognise recognize review rise rises scam scammed seen shady
    should shouldnt sketchy sneaky spending spot spotted statement strange subscription
    subscriptions surprise surprising suspicious taken they transaction transactions trial
    trials twice unauthorised unauthorized unexpected unexpectedly unfamiliar unknown
    unrecognised unrecognized unusual weird went worry wrong`);
export const SPENDING_WORDS = splitWords(`
    accounts across add adding bill billed bills blew blow blown bought breakdown burn burned
    buy charge charged charges cost costing costs damage debited drop dropped during ever
    everything expenditure expense expenses feel fork forked gave given go goes gone handed
    loads lot money most often order ordered orders outflow outgoing outgoings outlay over paid
    pay paying payment payments purchase purchased purchases ride rides send sent shop shopped
    spend spending spends spent splash splashed stuff take taken time times took tot totals
    totting transaction transactions waste wasted went where worth`);

const STAY_WORDS = splitWords(`
    183 above accumulated allowance allowed almost approaching become becoming before below cap
    clock close closest consider count counted counts cross crossed crossing cutoff day days
    duration enough exceed exceeded exceeding far fine fiscal getting go going gone good hit
    hitting left legally length limit limits long longer max maximum may midnights more near
    nearest nearing nearly night nights over passed permitted play quota reach reached remain
    remaining remains residence residency resident risk room rule run running safe safely spare
    spend spending spent stay stayed staying tax threshold time too trigger triggering under
    until use used using visit visited within without`);
export const DAY_WORDS = [
  ...STAY_WORDS,
  ...splitWords(`
    becomes breakdown classed clocked considered counter countries country danger each every
    headroom leave live lived logged most must pay paying per physically position presence
    present qualify racked remained situation sleep slept split tally taxed taxes totals tracker
    treated when where`),
];
export const TRIP_WORDS = [
  ...STAY_WORDS,
  ...splitWords(`
    affect allowed alright arrive arriving assess back beginning book booked booking breach
    break cause come coming considering doable evaluate feasible fine fit fly flying happen
    happens head heading holiday hoping ill impact intend issue land leave leaving make makes
    manage must off overstay plan planned planning plans problem problems push pushes put puts
    return returning schengen should simulate squeeze start starting take takes test thinking
    tip travel traveling travelling trip trouble vacation visiting went whole will wise work`),
];
export const SCHENGEN_WORDS = [
  ...STAY_WORDS,
  ...splitWords(`
    180 90 90-180 90/180 area back balance calculator compliant counter countries enter entry eu
    europe european free last leave legal must overstay overstayed overstaying past re renew reset
    resets rolling run schengen situation tourist visa when where window zone`),
];
export const RULE_WORDS = [
  ...STAY_WORDS,
  ...splitWords(`
    after apply arrival arrive becomes begin begins calculated classed conditions consider
    considered counting criteria dates decide decides deemed define defines definition departure
    describe determine determined determines end ends expat explain figured fiscal fly flying
    foreigner full half individual land law laws layover leave make makes minimum needed one
    part partial people period person presence purposes qualifies qualify regulation regulations
    required requirements rules someone srt start starts statutory substantial system take takes
    test tests transit travel treat treated when who will work works year`),
];
export const CHECKUP_WORDS = splitWords(`
    action actions advisor affairs alerts alright anywhere attention aware checklist checkup
    clear compliance compliant concerned concerns countries country danger days deal everything
    exposed exposure fine fix fixing flags front good health issue issues items left missing no
    open order outstanding pending position priority problem problems red result results review
    risk risks run safe says shape should side situation sort standing stuff task tasks tax
    taxes things todo top track trouble unassigned urgent waiting warning warnings wise worry
    wrong`);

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
