// docs/day-counting.md gives the source of each row. A `trigger` is the first count that meets a
// test. A country's first test supplies its dayCount.

const RULE_DEFAULTS = { yearStart: "01-01", dayType: "anyPart", exemptions: [] };

const RULE_ROWS = {
  AE: { tests: [{ type: "rollingWindow", monthCount: 12, trigger: 183 }] },
  AU: { yearStart: "07-01", tests: [{ type: "fixedYear", trigger: 183 }] },
  BR: { tests: [{ type: "rollingWindow", monthCount: 12, trigger: 184 }] },
  CA: { tests: [{ type: "fixedYear", trigger: 183 }] },
  CH: { tests: [{ type: "continuousStay", trigger: 90 }] },
  CY: { dayType: "arrival", tests: [{ type: "fixedYear", trigger: 184 }] },
  DE: { tests: [{ type: "continuousStay", monthCount: 6 }] },
  EE: { tests: [{ type: "rollingWindow", monthCount: 12, trigger: 183 }] },
  ES: { tests: [{ type: "fixedYear", trigger: 184 }] },
  FR: { tests: [{ type: "fixedYear", trigger: 184 }] },
  GB: {
    yearStart: "04-06",
    dayType: "midnight",
    exemptions: ["transit", "exceptional"],
    tests: [{ type: "sufficientTies", priorYearCount: 2 }],
  },
  GE: { exemptions: ["transit"], tests: [{ type: "rollingWindow", monthCount: 12, trigger: 183 }] },
  GR: { tests: [{ type: "rollingWindow", monthCount: 12, trigger: 184 }] },
  HK: {
    yearStart: "04-01",
    tests: [
      { type: "fixedYear", trigger: 181 },
      { type: "severalYears", priorYearCount: 1, combinedTrigger: 301 },
    ],
  },
  ID: { tests: [{ type: "rollingWindow", monthCount: 12, trigger: 184 }] },
  IE: {
    exemptions: ["transit", "exceptional"],
    tests: [
      { type: "fixedYear", trigger: 183 },
      {
        type: "severalYears",
        priorYearCount: 1,
        trigger: 31,
        minPriorYearDays: 31,
        combinedTrigger: 280,
      },
    ],
  },
  IN: {
    yearStart: "04-01",
    tests: [
      { type: "fixedYear", trigger: 182 },
      { type: "severalYears", priorYearCount: 4, trigger: 60, minPriorTotalDays: 365 },
    ],
  },
  IT: { tests: [{ type: "fixedYear", trigger: 183, leapYearTrigger: 184 }] },
  MT: { tests: [{ type: "fixedYear", trigger: 184 }] },
  MY: { tests: [{ type: "fixedYear", trigger: 182 }] },
  NO: {
    tests: [
      { type: "rollingWindow", monthCount: 12, trigger: 184 },
      { type: "rollingWindow", monthCount: 36, trigger: 271 },
    ],
  },
  NZ: { yearStart: "04-01", tests: [{ type: "rollingWindow", monthCount: 12, trigger: 184 }] },
  PT: { dayType: "midnight", tests: [{ type: "rollingWindow", monthCount: 12, trigger: 184 }] },
  SG: { tests: [{ type: "fixedYear", trigger: 183 }] },
  TH: { tests: [{ type: "fixedYear", trigger: 180 }] },
  US: {
    exemptions: ["transit", "exceptional", "visa_status"],
    tests: [{ type: "substantialPresence", priorYearCount: 2 }],
  },
  ZA: {
    yearStart: "03-01",
    exemptions: ["transit"],
    tests: [
      {
        type: "severalYears",
        priorYearCount: 5,
        trigger: 92,
        minPriorYearDays: 92,
        minPriorTotalDays: 916,
      },
    ],
  },
};

export const COUNTRY_RULES = Object.fromEntries(
  Object.entries(RULE_ROWS).map(([countryCode, row]) => [
    countryCode,
    { countryCode, ...RULE_DEFAULTS, ...row },
  ]),
);

const TERRITORY_CODES = { FI: ["AX"], FR: ["GF", "GP", "MQ", "RE", "YT"] };

/** Returns countryCode and the codes of the territories that are part of it for tax. */
export function listTaxAreaCodes(countryCode) {
  return [countryCode, ...(TERRITORY_CODES[countryCode] ?? [])];
}

/** Returns the codes that a limit counts. Territories join it only where no rule counts them. */
export function listLimitCodes(countryCode) {
  return COUNTRY_RULES[countryCode] ? [countryCode] : listTaxAreaCodes(countryCode);
}

/** Returns the country that a territory is part of for tax, or else countryCode itself. */
export function getTaxCountryCode(countryCode) {
  return (
    Object.keys(TERRITORY_CODES).find((code) => TERRITORY_CODES[code].includes(countryCode)) ??
    countryCode
  );
}
