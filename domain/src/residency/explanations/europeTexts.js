import { ANY_PART_TEXT, ASSUMED_ANY_PART_TEXT, createGuideSource } from "./sources.js";

const SHORT_ABSENCE_TEXT =
  "Short absences don’t end a stay. The law doesn’t say how short, so we count up to three weeks away as part of it.";

export const EUROPE_TEXTS = {
  CH: {
    testName: "Swiss test",
    hasNoYearlyCount: true,
    test: "A yearly count doesn’t decide in Switzerland. One stay of 90 days or more meets the test, even across New Year.",
    day: SHORT_ABSENCE_TEXT,
    notes: [
      "If you work during the stay, 30 days is enough. We don’t check this.",
      "Making your home there is enough by itself. Stays for study or treatment are excepted.",
    ],
    evidence: "guide",
    sources: [createGuideSource("ch-federal-income-tax")],
  },
  CY: {
    testName: "Cyprus test",
    test: "You meet the test with more than 183 days in a calendar year.",
    day: "The day you arrive counts and the day you leave doesn’t. Arriving and leaving on the same day counts as one day. Leaving and coming back on the same day doesn’t count.",
    notes: [
      "60 days can be enough if you have a home and work or an office in Cyprus, and spend no more than 183 days in any other country. We don’t check this.",
    ],
    evidence: "professional",
    sources: [
      {
        title: "Treppides: guide to Cyprus taxation",
        url: "https://www.treppides.com/publications/updates/guide-to-cyprus-direct-and-indirect-taxation-2017",
      },
      createGuideSource("cy-cross-border"),
    ],
  },
  DE: {
    testName: "German test",
    hasNoYearlyCount: true,
    test: "A yearly count doesn’t decide in Germany. One continuous stay of more than six months meets the test, even across New Year.",
    day: SHORT_ABSENCE_TEXT,
    notes: [
      "A purely private visit can last up to 12 months. We don’t check this.",
      "Keeping a home in Germany can be enough with no days at all.",
    ],
    evidence: "professional",
    sources: [{ title: "Tax Academy: habitual abode", url: "https://tax-academy.de/?p=72926" }],
  },
  EE: {
    testName: "Estonian test",
    test: "You meet the test with 183 days or more in any 12 months in a row.",
    day: ANY_PART_TEXT,
    notes: [
      "Residence is backdated to the day you arrived.",
      "We let the 12 months start on any day, not only the first of a month. That warns you earlier.",
    ],
    evidence: "guide",
    sources: [createGuideSource("ee-cross-border")],
  },
  ES: {
    testName: "Spanish test",
    test: "You meet the test with more than 183 days in a calendar year.",
    day: "Any part of a day counts, even if you were also in another country that day.",
    notes: [
      "Spain can presume that you stayed between two days on which you were seen there.",
      "Occasional absences can be added to your days. We count only the days you recorded.",
    ],
    evidence: "professional",
    sources: [
      {
        title: "EDC Asesores Fiscales: the 2023 tribunal rulings",
        url: "https://edcasesoresfiscales.com/computo-de-los-dias-de-permanencia-en-territorio-espanol/",
      },
    ],
  },
  FR: {
    testName: "French test",
    hasNoYearlyCount: true,
    test: "A yearly count doesn’t decide in France: your home, your work and the centre of your finances do. We use more than 183 days in a calendar year as a guide only.",
    day: "We count any part of a day, and add days in French Guiana, Guadeloupe, Martinique, Mayotte and Réunion.",
    notes: ["Spending clearly more days in France than in any other country can be enough."],
    evidence: "professional",
    sources: [
      {
        title: "Larminat Avocat: main place of stay",
        url: "https://larminat-avocat.fr/lieu-de-sejour-principal-domicile-fiscal/",
      },
      {
        title: "Congrès des notaires, 2019 report",
        url: "https://rapport-congresdesnotaires.fr/2019-rapport-du-115e-congres/le-lieu-de-sejour-principal",
      },
    ],
  },
  GB: {
    testName: "UK test",
    test: "You meet the test with 183 days or more in a tax year, which starts on 6 April. Ties to the UK lower that to 121, 91, 46 or even 16 days.",
    day: "A day counts if you’re in the UK at midnight. We leave out a night you mark as transit (you leave the next day and do nothing else there), and up to 60 a year that you mark as exceptional circumstances.",
    notes: [
      "If you were UK resident in any of the last three tax years, the test is met at 121 days with one tie, 91 with two, 46 with three and 16 with four.",
      "If you weren’t, it’s met at 121 days with two ties, 91 with three and 46 with four.",
      "If you were resident and have three ties or more, days on which you leave before midnight count too, after the first 30.",
      "We don’t check the tests for full-time work abroad, a UK home or full-time UK work, or split years.",
    ],
    evidence: "authority",
    sources: [
      {
        title: "HMRC manual, RDRM11520",
        url: "https://www.gov.uk/hmrc-internal-manuals/residence-domicile-and-remittance-basis/rdrm11520",
      },
      {
        title: "A copy of HMRC’s RFIG manual",
        url: "https://github.com/komalamee/Grok-NP_residency-tracker",
      },
    ],
  },
  GR: {
    testName: "Greek test",
    test: "You meet the test with more than 183 days in any 12 months.",
    day: ASSUMED_ANY_PART_TEXT,
    notes: [
      "Residence is backdated to your first day.",
      "Tourist or medical stays of up to 365 days are excepted. We don’t check this.",
    ],
    evidence: "guide",
    sources: [createGuideSource("gr-cross-border")],
  },
  IE: {
    testName: "Irish test",
    test: "You meet the test with 183 days or more in a calendar year, or 280 or more over this year and last. A year with 30 days or fewer is ignored.",
    day: "Any part of a day counts. We leave out days you mark as transit (you stayed airside) or as exceptional circumstances (you were prevented from leaving).",
    notes: [],
    evidence: "authority",
    sources: [
      {
        title: "Revenue: how to know if you are resident",
        url: "https://revenue.ie/en/jobs-and-pensions/tax-residence/how-to-know-if-you-are-resident-for-tax-purposes.aspx",
      },
    ],
  },
  IT: {
    testName: "Italian test",
    test: "You meet the test by spending most of a calendar year in Italy: 183 days, or 184 in a leap year.",
    day: "Since 2024, any part of a day counts.",
    notes: ["Having your domicile in Italy, or being registered as a resident, is also enough."],
    evidence: "professional",
    sources: [
      {
        title: "Gesam: circular 20/E of 2024",
        url: "https://www.gesam.eu/news/residenza-fiscale-delle-persone-fisiche",
      },
    ],
  },
  MT: {
    testName: "Maltese test",
    test: "Malta’s law sets no count. In practice, more than 183 days in a year meets the test. We use the calendar year.",
    day: ASSUMED_ANY_PART_TEXT,
    notes: ["If you come to settle, you can be resident from the day you arrive."],
    evidence: "guide",
    sources: [createGuideSource("mt-non-dom")],
  },
  NL: {
    hasNoYearlyCount: true,
    test: "A yearly count doesn’t decide in the Netherlands. The law sets no number of days and looks at all of your circumstances.",
    day: "We count any part of a day against your own limit, as a record of your time there.",
    notes: [],
    evidence: "guide",
    sources: [createGuideSource("nl-cross-border")],
  },
  NO: {
    testName: "Norwegian test",
    test: "You meet the test with more than 183 days in any 12 months, or more than 270 in any 36 months.",
    day: ANY_PART_TEXT,
    notes: [
      "If you’re moving away from Norway, you may spend at most 61 days a year there. We don’t check this.",
    ],
    evidence: "authority",
    sources: [
      {
        title: "Skatteetaten: tax residence",
        url: "https://skatteetaten.no/en/ordbok/skatt/skatt---en---skattemessig-bosatt",
      },
      createGuideSource("no-individual-residence"),
    ],
  },
  PT: {
    testName: "Portuguese test",
    test: "You meet the test with more than 183 days in any 12 months that start or end in the year.",
    day: "A day counts if it includes an overnight stay. We count the days that end in Portugal; our sources don’t settle whether the morning you leave counts too.",
    notes: ["Keeping a home there as your usual one can be enough with any number of days."],
    evidence: "authority",
    sources: [
      {
        title: "Portuguese parliament: the 2014 text",
        url: "https://debates.parlamento.pt/catalogo/r3/dar/s2a/12/04/042/2014-12-05/23",
      },
      createGuideSource("pt-cross-border"),
    ],
  },
};

export const SCHENGEN_TEXT = {
  test: "Visitors can spend at most 90 days in the Schengen area in any 180: each day and the 179 before it. Old days drop out as you stay, so you can often stay longer than 90 minus your count.",
  day: "Any part of a day counts, once for the whole area. We leave out days that you mark as covered by a residence permit or long-stay visa.",
  notes: [
    "It doesn’t apply to citizens of the EU, the EEA or Switzerland.",
    "Ireland, Cyprus, the UK, Andorra, Svalbard and overseas territories are outside the area.",
    "To be careful, we count Monaco, San Marino and the Vatican, and Gibraltar from 15 July 2026.",
  ],
  evidence: "authority",
  sources: [
    {
      title: "A copy of the European Commission’s calculator manual",
      url: "https://studylib.net/doc/18407872/user-manual-for-the-short-stay--schengen-",
    },
  ],
};
