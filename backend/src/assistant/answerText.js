const DATE_FORMAT = new Intl.DateTimeFormat("en-GB", { dateStyle: "long", timeZone: "UTC" });
const LIST_FORMAT = new Intl.ListFormat("en-GB");

export function formatDate(date) {
  return DATE_FORMAT.format(new Date(date));
}

/** Returns "1–31 December 2026" or "6 April 2026 – 5 April 2027". */
export function formatPeriod(firstDate, lastDate) {
  return DATE_FORMAT.formatRange(new Date(firstDate), new Date(lastDate))
    .replace(/\s/g, " ")
    .replace(/^(\d+) – /, "$1–");
}

/** Returns "1 day" or "3 days". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

export function formatList(items) {
  return LIST_FORMAT.format(items);
}

export function formatBullets(heading, items) {
  return [heading, ...items.map((item) => `• ${item}`)].join("\n");
}

/** Joins the truthy paragraphs. */
export function joinParagraphs(...paragraphs) {
  return paragraphs.filter(Boolean).join("\n\n");
}

/** Joins the truthy sentences. */
export function joinSentences(...sentences) {
  return sentences.filter(Boolean).join(" ");
}
