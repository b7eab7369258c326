import { expectTrip } from "./labels.js";

export const TRIP_QUESTIONS = [
  ["Can I go to Spain from 3 to 17 July?", expectTrip("ES", "2027-07-03", "2027-07-17")],
  ["can i stay in portugal for 3 weeks from 1 March", expectTrip("PT", "2027-03-01", "2027-03-21")],
  ["what if i go to paris march 3-10", expectTrip("FR", "2027-03-03", "2027-03-10")],
  ["trip to the uk 20 dec to 5 jan ok?", expectTrip("GB", "2027-12-20", "2028-01-05")],
  [
    "I'm planning to visit Italy from the 1st of May until the 20th of June. Will I be over the limit?",
    expectTrip("IT", "2027-05-01", "2027-06-20"),
  ],
  ["five nights in london from 10 feb", expectTrip("GB", "2027-02-10", "2027-02-15")],
  ["can I stay in spain another 30 days", expectTrip("ES", "2027-01-09", "2027-02-07")],
  ["can i stay in spain until 20 march", expectTrip("ES", "2027-01-08", "2027-03-20")],
  [
    "Would a trip to Madrid from March 5 to March 25 put me over?",
    expectTrip("ES", "2027-03-05", "2027-03-25"),
  ],
  [
    "can i stay in the states for 6 weeks starting 1 june",
    expectTrip("US", "2027-06-01", "2027-07-12"),
  ],
  [
    "Is it safe to be in Holland between 10 and 24 April?",
    expectTrip("NL", "2027-04-10", "2027-04-24"),
  ],
  [
    "what happens if i spend 1 feb to 30 april in thailand",
    expectTrip("TH", "2027-02-01", "2027-04-30"),
  ],
  ["going to rome 2nd-9th oct", expectTrip("IT", "2027-10-02", "2027-10-09")],
  [
    "can i go to spain from saturday 3 july to saturday 17 july",
    expectTrip("ES", "2027-07-03", "2027-07-17"),
  ],
  [
    "thinking of a fortnight in Greece starting 5 June, any issue?",
    expectTrip("GR", "2027-06-05", "2027-06-18"),
  ],
  [
    "would 10 days in new york from april 2nd push me over",
    expectTrip("US", "2027-04-02", "2027-04-11"),
  ],
  ["dubai 14/02 - 28/02", expectTrip("AE", "2027-02-14", "2027-02-28")],
  ["is it ok to spend all of august in portugal", expectTrip("PT", "2027-08-01", "2027-08-31")],
  [
    "i have a wedding in italy sept 4 to sept 9, am i good?",
    expectTrip("IT", "2027-09-04", "2027-09-09"),
  ],
  [
    "If I fly to Lisbon on 10 March and come back on 2 April will I go over?",
    expectTrip("PT", "2027-03-10", "2027-04-02"),
  ],
  ["can i do a month in bali from feb 1", expectTrip("ID", "2027-02-01", "2027-02-28")],
  [
    "check a trip to germany 2027-05-01 to 2027-05-20",
    expectTrip("DE", "2027-05-01", "2027-05-20"),
  ],
  ["could i go skiing in austria next week", expectTrip("AT", "2027-01-11", "2027-01-17")],
  [
    "Can I visit my mum in Ireland for 10 days from 20 June?",
    expectTrip("IE", "2027-06-20", "2027-06-29"),
  ],
];
