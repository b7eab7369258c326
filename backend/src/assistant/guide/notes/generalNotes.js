import { createGuideSource } from "./sources.js";

const TREATY_SOURCE = createGuideSource("oecd-model-treaty-defaults");

export const GENERAL_NOTES = [
  {
    id: "double-taxation",
    title: "Being taxed twice",
    topics: `double tax, tax twice, tax two countries, tax both countries, tax both places,
      tax treaty, foreign tax credit, foreign tax relief, tax already paid abroad, dta, dtaa`,
    text: "Two countries can both claim the same income. A tax treaty between them says which may tax it, and the country where you are resident then either exempts it or credits the tax you paid abroad. A credit stops at what your home country would charge on that income, so it doesn’t refund a higher foreign rate. Each treaty differs, so check the one between your two countries.",
    source: TREATY_SOURCE,
  },
  {
    id: "treaty-tie-breaker",
    title: "Resident in two countries at once",
    topics: `tie breaker, tiebreaker, treaty tie breaker, treaty tiebreaker, dual resident,
      resident two countries, resident both, resident two places, resident more one country,
      tax resident two countries, tax resident both, vital interests, habitual abode, permanent home`,
    text: "Each country applies its own residence rules, so you can be resident in two. A treaty that follows the OECD model then picks one, testing in this order: where you have a permanent home, where your personal and economic ties are closer, where you habitually live, and your nationality. If none decides it, the two tax authorities agree it between them. A home that you have let to an unrelated tenant doesn’t count as available to you.",
    source: TREATY_SOURCE,
  },
  {
    id: "183-day-rule",
    title: "The 183-day rule",
    topics: `183 day rule, less 183 days, fewer 183 days, below 183 days, 183 days safe,
      183 days enough, tax residency definition, tax residency decided, tax residency work,
      resident nowhere, digital nomad tax, perpetual traveller`,
    text: "There is no single 183-day rule. Countries differ on the number, on the year they count over and on what counts as a day. Staying below the limit doesn’t prove that you are non-resident, because a home, family or work can make you resident with far fewer days. In the UK, someone who left recently and has four ties is resident at 16 days. The Residency tab shows the rule for each of your countries.",
    source: createGuideSource("uk-statutory-residence-test"),
  },
  {
    id: "working-abroad",
    title: "Working from another country",
    topics: `remote work, work abroad, work another country, salary tax abroad, workation,
      employer another country, employer abroad, secondment, business trip tax`,
    text: "The country where you physically do the work can generally tax that pay. Treaties that follow the OECD model waive this only when three things all hold: you are there no more than 183 days in any 12 months, your employer isn’t resident there, and no branch there bears the cost of your pay. Social security has separate rules.",
    source: TREATY_SOURCE,
  },
  {
    id: "social-security",
    title: "Social security in Europe",
    topics: `social security, social security work abroad, social contributions, a1 certificate,
      a1 form, posted worker, national insurance abroad`,
    text: "Within the EU, the EEA and Switzerland you belong to one country’s system at a time, normally the one where you work. If your employer posts you abroad for up to 24 months you can stay in your home system, and an A1 certificate proves it. If you work in several countries, the one where you live covers you when a substantial part of your work is there. Insured periods in different countries are added up when you claim a benefit. The UK has separate arrangements with the EU.",
    source: createGuideSource("eu-social-security-coordination"),
  },
  {
    id: "pensions-abroad",
    title: "Drawing a pension abroad",
    topics:
      "pension tax, pension abroad, pension move, pension live, pension leave, retire abroad, retire tax",
    text: "Under treaties that follow the OECD model, a pension from past private employment is taxed only where you are resident. A pension for government service usually stays taxable in the country that pays it, unless you are both a resident and a national of the other one. Real treaties often depart from this, especially for state pensions, so check yours before you draw anything.",
    source: TREATY_SOURCE,
  },
  {
    id: "rental-income-abroad",
    title: "Rent from a property in another country",
    topics: `rental income, rent income, rent tax, rental tax, rent property abroad, rent flat abroad,
      rent house abroad, rent home abroad, landlord abroad, non resident landlord, airbnb tax`,
    text: "Moving away doesn’t usually end tax on rent in the country where the property stands. The UK, for example, taxes non-residents on their UK rent, and they usually have to send a Self Assessment return. The country where you live may tax the same rent too, and a treaty between the two decides what relief you get.",
    source: {
      name: "HMRC, Tax on your UK income if you live abroad",
      url: "http://www.hmrc.gov.uk/tax-uk-income-live-abroad/print",
    },
  },
  {
    id: "capital-gains-abroad",
    title: "Selling property or shares abroad",
    topics: `capital gains, cgt, sell property, sell house tax, sell flat tax, sell home tax,
      sell house abroad, sell flat abroad, sell shares tax, sell shares abroad`,
    text: "Under treaties that follow the OECD model, the country where a property stands may tax your gain on it wherever you live. The same goes for shares that draw more than 50% of their value from property there. Gains on other shares are normally taxed only where you are resident. A country that you left recently may still have a claim through an exit tax.",
    source: TREATY_SOURCE,
  },
  {
    id: "withholding-tax",
    title: "Dividends and interest from abroad",
    topics: `withholding, tax withheld, dividend tax, dividend abroad, foreign dividend,
      foreign interest tax, interest abroad tax`,
    text: "The country that a dividend or interest comes from often takes tax before it reaches you. The OECD model treaty caps this at 15% on an individual’s dividends and 10% on interest, but each real treaty sets its own rates. Your home country can tax the income too, and usually credits no more than the treaty rate. Anything withheld above that has to be reclaimed from the country that took it.",
    source: TREATY_SOURCE,
  },
  {
    id: "crs",
    title: "What banks report to tax authorities (CRS)",
    topics: `crs, common reporting standard, automatic exchange information, self certification,
      bank report tax, bank share tax, bank ask tax residency, hmrc foreign account, tax office foreign account`,
    text: "Under the Common Reporting Standard, banks and investment firms report accounts held by people who are tax resident elsewhere, and tax authorities exchange those reports every year. They include who you are, your tax number, the balance and the income paid in. That is why a bank asks you to certify every country where you are tax resident. A joint account is reported in full for each holder.",
    source: createGuideSource("fatca-crs-automatic-exchange"),
  },
  {
    id: "exit-taxes",
    title: "Leaving a country, and exit taxes",
    topics: `exit tax, departure tax, leave country,
      move abroad, move another country, move country tax, emigrate tax, unrealised gains, stop tax resident`,
    text: "Some countries tax gains that you haven’t yet cashed in when you stop being resident. Germany, France, Spain, the Netherlands, Norway, Canada and Australia all have such a rule, with different thresholds and ways to defer it. Before you move, fix the date your residence ends, count your past years of residence and list what you own with its value on that date.",
    source: createGuideSource("exit-taxes-when-a-family-moves"),
  },
];
