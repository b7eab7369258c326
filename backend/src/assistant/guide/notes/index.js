// A note is `{ id, countryCode?, title, subjects?, topics, text, source }`.
// `topics` lists, with commas between them, the ways in which members ask about it. A question
// matches when it has every word of one topic. `subjects` lists terms that many other questions
// contain too, so a question matches one only when it has no further word.
import { COUNTRY_NOTES } from "./countryNotes.js";
import { GENERAL_NOTES } from "./generalNotes.js";
import { UK_NOTES } from "./ukNotes.js";
import { US_NOTES } from "./usNotes.js";

export const NOTES = [...GENERAL_NOTES, ...UK_NOTES, ...US_NOTES, ...COUNTRY_NOTES];
