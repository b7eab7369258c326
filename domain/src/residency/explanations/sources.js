// A text's `evidence` is its strongest source: "authority" (its own text, or a reproduction),
// "professional" (a secondary source) or "guide" (only an OpenAccountants guide).

export function createGuideSource(guideName) {
  return {
    title: `OpenAccountants guide “${guideName}”`,
    url: "https://github.com/openaccountants/openaccountants",
  };
}

export const ANY_PART_TEXT =
  "Any part of a day counts, including the day you arrive and the day you leave.";
export const ASSUMED_ANY_PART_TEXT =
  "Our sources don’t confirm what counts as a day, so we count any part of one. That warns you earliest.";
