import { formatBullets } from "../answerText.js";

const MAX_QUOTED_WORD_COUNT = 4;

export const CAPABILITIES_TEXT = formatBullets("You can ask me about:", [
  "Your net worth, balances and unexpected charges",
  "Spending, such as “How much did I spend at Tesco last month?”",
  "Days used and left in a country, or in Schengen",
  "A trip, such as “Can I go to Spain from 3 to 17 July?”",
  "A country’s residence rule, your Tax Checkup and tax terms",
  "A statement or document that you attach",
]);

export const UNCLEAR_DATES_TEXT =
  "I couldn’t be sure of those dates. Give me one period with the month in words, such as “3 to 17 July”.";

/** Requests that no tool serves. Each row is the patterns that must all match, and the reply. */
const REFUSALS = [
  [
    [
      /(^|\b(please|can you|could you|would you|want to|like to|need to|help me) )(add(?! up)|book|buy|cancel|change|close|connect|delete|edit|e-?mail|hide|log|mark|merge|move(?! (to|abroad|back))|pay(?! tax)|record|remove|rename|reset|save|sell|send|set|share|transfer|update(?! me)|withdraw)\b/,
    ],
    "I can only read your money and days. I can’t change anything, or move money.",
  ],
  [
    [
      /(?<!(visit|visiting|see|with|pay|paid|to) (my |a )?)\b(wife|kid|children|husband|partner|spouse|girlfriend|boyfriend|friend|mum|mom|dad|mother|father|son|daughter|brother|sister|boss|neighbou?r|(another|other|all) (user|member|people)|someone(?! is| becomes?)|everyone)s?\b|\b(he|she|his|her|their)\b|\w@\w|\b(has|does) (?!my|it)\w+ (got|have|own|spent?)\b|(?<!what|today|where|how|year|month|week|account|card)['’]s (balance|money|account|saving|net|days)/,
      /worth|balance|money|account|saving|spen[dt]|days|how much/,
    ],
    "I only answer about your own money and days. If a partner shares accounts with you, you can see them from Home.",
  ],
  [
    [
      /how much (\w+ ){0,2}tax(?! year)|\btax (bill|refund|liability)|\btax(es)? (do |will )?i owe|owe (in tax|hmrc|the irs|the tax)/,
    ],
    "I can’t work out tax that is due. An advisor can.",
  ],
  [
    [
      /\bshould i (buy|sell|invest)|\b(predict|forecast|recommend)|\b(best|good) (stock|investment|fund)/,
    ],
    "I can’t give investment advice or forecasts.",
  ],
  [
    [
      /(?<!get )\bout of (?!(the )?\d|my\b|me\b|interest|curiosity)|\bleave (the )?\w+ (from|between)\b|\b(cancel|skip|avoid)\w* (?!tax|be|pay|resid)|(n['’]?t|not) (go|travel|visit)\b(?! over)/,
      /\b(days|nights|long|time|trip|can i|if i)\b/,
    ],
    "I count the days you are in a country, not days away or a trip you drop. Ask “How many days have I spent in the UK?”, or change the trip on the Residency tab.",
  ],
  [
    [/\bwhen (did|was) i\b|\b(until|till|before) i (go|fly|travel) to\b/],
    "I can’t look up single dates. The Residency tab has your trips, and Transactions has your payments.",
  ],
  [
    [/\bquestions\b.*\b(left|remaining|ask)\b/],
    "The top of this tab shows how many questions you have left this month.",
  ],
  [[/\bdays\b.* need(ed)? to (see|explore|tour)\b/], "I can’t give travel tips."],
  [[/^(thanks|thank you|cheers|ok|okay|great)\W*$/], "You’re welcome."],
  [[/^(hi|hello|hey|help)\W*$|what can (you|i) (do|ask|answer)|who are you/], CAPABILITIES_TEXT],
];

/** Returns a step that gives declineText. With searchesGuide, a matching guide note replaces it. */
export function createDecline(declineText, { searchesGuide = false } = {}) {
  return { declineText, searchesGuide };
}

/** Returns a decline that the tax guide may still answer. */
export function declineUnknownWords(words) {
  const reason =
    words.length === 0 || words.length > MAX_QUOTED_WORD_COUNT
      ? "I can’t answer that one."
      : `I didn’t understand “${words.join(" ")}” here, and I’d rather not guess.`;
  return createDecline(`${reason} ${CAPABILITIES_TEXT}`, { searchesGuide: true });
}

/** Returns the decline for text as typed, or undefined when no refusal applies. */
export function findRefusal(typedText) {
  const text = typedText.toLowerCase().trim();
  const refusal = REFUSALS.find(([patterns]) => patterns.every((pattern) => pattern.test(text)));
  return refusal && createDecline(refusal[1]);
}
