import { ANY_PART_TEXT, ASSUMED_ANY_PART_TEXT, createGuideSource } from "./sources.js";

export const WORLD_TEXTS = {
  AE: {
    testName: "UAE test",
    test: "You meet the test with 183 days or more in any 12 months in a row.",
    day: ANY_PART_TEXT,
    notes: [
      "90 days is enough if you have a residence permit or UAE or GCC nationality, plus a home or work there. We don’t check this.",
    ],
    evidence: "guide",
    sources: [createGuideSource("ae-tax-residency")],
  },
  AU: {
    testName: "Australian test",
    test: "You meet the test by spending more than half of a tax year in Australia, which we take as 183 days. The tax year starts on 1 July.",
    day: ANY_PART_TEXT,
    notes: ["The test doesn’t apply if your usual home is abroad and you don’t mean to settle."],
    evidence: "authority",
    sources: [
      {
        title: "ATO: the 183-day test",
        url: "https://www.ato.gov.au/individuals-and-families/coming-to-australia-or-going-overseas/residency-tests/residency-the-183-day-test",
      },
    ],
  },
  BR: {
    testName: "Brazilian test",
    test: "You meet the test on your 184th day within 12 months of any entry.",
    day: ASSUMED_ANY_PART_TEXT,
    notes: ["Entering to settle, or taking a local job, makes you resident sooner."],
    evidence: "guide",
    sources: [createGuideSource("brazil-cross-border-tax")],
  },
  CA: {
    testName: "Canadian test",
    test: "You meet the test with 183 days or more in a calendar year.",
    day: ANY_PART_TEXT,
    notes: [
      "Daily commuting doesn’t count for Canada. We can’t tell it apart, so we count it.",
      "Residential ties are enough with any number of days.",
    ],
    evidence: "guide",
    sources: [createGuideSource("ca-tax-residency")],
  },
  GE: {
    testName: "Georgian test",
    test: "You meet the test with 183 days or more in any 12 months in a row that end in the tax year.",
    day: "Any part of a day counts. We leave out days you mark as transit.",
    notes: [
      "Georgia adds some days abroad, removes days of treatment or leisure, and limits the reuse of days from an earlier period. We don’t check these.",
      "We let the 12 months start on any day, not only the first of a month. That warns you earlier.",
    ],
    evidence: "guide",
    sources: [createGuideSource("ge-cross-border")],
  },
  HK: {
    testName: "Hong Kong test",
    test: "You meet the test with more than 180 days in a tax year, or more than 300 over two in a row. The tax year starts on 1 April.",
    day: ASSUMED_ANY_PART_TEXT,
    notes: [
      "This test decides residence under tax treaties. Hong Kong taxes income by where it arises, so work on a much shorter visit can be taxed.",
    ],
    evidence: "professional",
    sources: [
      {
        title: "Community Legal Information Centre",
        url: "https://clic.org.hk/en/topics/taxation/arrangement_between_mainland_china_and_hongkong/comprehensive_arrangement",
      },
      createGuideSource("hk-tax-overview"),
    ],
  },
  ID: {
    testName: "Indonesian test",
    test: "You meet the test with more than 183 days in any 12 months.",
    day: ASSUMED_ANY_PART_TEXT,
    notes: ["Meaning to live in Indonesia is enough with any number of days."],
    evidence: "guide",
    sources: [createGuideSource("id-freelance-intake")],
  },
  IN: {
    testName: "Indian test",
    test: "You meet the test with 182 days or more in a tax year, or with 60 if you also spent 365 there over the four years before. The tax year starts on 1 April.",
    day: "We count both the day you arrive and the day you leave, as the tax department does. Tribunals have left out the day of arrival.",
    notes: [
      "For visiting citizens and people of Indian origin, the 60 days become 120 if your income is above ₹1.5 million; otherwise only the 182 apply. For citizens leaving for work, only the 182 apply. We don’t check these.",
    ],
    evidence: "professional",
    sources: [
      {
        title: "BCA Journal: days of stay under section 6",
        url: "https://bcajonline.org/journal/number-of-days-stay-for-residence-under-section-6",
      },
      createGuideSource("in-tax-residency"),
    ],
  },
  MY: {
    testName: "Malaysian test",
    test: "You meet the test with 182 days or more in a calendar year.",
    day: ANY_PART_TEXT,
    notes: [
      "90 days is enough if you were resident, or there for 90 days, in three of the four years before. We don’t check this.",
      "Any stay is enough if it joins 182 days in a row in the year before or after. We don’t check this either.",
    ],
    evidence: "authority",
    sources: [
      {
        title: "LHDN: section 7",
        url: "https://www.hasil.gov.my/individu/kitaran-cukai-individu/taraf-mastautin/seksyen-7/",
      },
    ],
  },
  NZ: {
    testName: "New Zealand test",
    test: "You meet the test with more than 183 days in any 12 months.",
    day: ANY_PART_TEXT,
    notes: [
      "Residence is backdated to your first day, and ends only after more than 325 days away.",
      "Qualifying visitors who arrive from 1 April 2026 may stay 275 days in 18 months. We don’t check this.",
    ],
    evidence: "authority",
    sources: [
      {
        title: "Inland Revenue: tax residency status",
        url: "https://www.ird.govt.nz/topics/income-tax/tax-residency/tax-residency-status",
      },
      createGuideSource("nz-tax-residency"),
    ],
  },
  SG: {
    testName: "Singapore test",
    test: "You meet the test with 183 days or more in a calendar year.",
    day: ASSUMED_ANY_PART_TEXT,
    notes: [
      "You can also be treated as resident after 183 days in a row across two years, or a stay that spans three. We don’t check these.",
    ],
    evidence: "professional",
    sources: [
      {
        title: "PwC tax summaries: Singapore",
        url: "https://taxsummaries.pwc.com/singapore/individual/residence",
      },
      createGuideSource("sg-tax-residency"),
    ],
  },
  TH: {
    testName: "Thai test",
    test: "You meet the test with 180 days or more in a calendar year.",
    day: ASSUMED_ANY_PART_TEXT,
    notes: [],
    evidence: "guide",
    sources: [createGuideSource("th-tax-overview")],
  },
  US: {
    testName: "US test",
    test: "Add this year’s days, a third of last year’s and a sixth of the year before. You meet the substantial presence test if that comes to 183 or more, with at least 31 days this year.",
    day: "Any part of a day counts. Days in US territories don’t. We leave out days you mark as transit (under 24 hours), as exceptional circumstances (a medical condition kept you there) or as exempt by visa status, such as a student’s.",
    notes: [
      "US citizens and green-card holders are taxed whatever their days.",
      "With fewer than 183 actual days this year, you may be able to claim a closer connection to another country.",
      "Regular commuting from Canada or Mexico and days as crew don’t count for the US. We can’t tell them apart, so we count them.",
    ],
    evidence: "authority",
    sources: [
      {
        title: "IRS: substantial presence test",
        url: "https://apps.irs.gov/app/IPAR/resources/help/subprestest.html",
      },
      createGuideSource("us-tax-residency"),
    ],
  },
  ZA: {
    testName: "South African test",
    test: "You meet the test with more than 91 days in this tax year and in each of the five before, and more than 915 over those five. The tax year starts on 1 March.",
    day: "Any part of a day counts. We leave out days you mark as transit (you didn’t pass border control).",
    notes: ["Residence under this test ends after 330 full days away in a row."],
    evidence: "authority",
    sources: [
      {
        title: "SARS Interpretation Note 4, 2016 reprint",
        url: "https://juta.co.za/uploads/SAIT_Compendium_2016_Volume2/files/basic-html/page185.html",
      },
    ],
  },
};
