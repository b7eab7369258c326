import { createGuideSource } from "./sources.js";

export const UK_NOTES = [
  {
    id: "uk-residence-test",
    countryCode: "GB",
    title: "The UK statutory residence test",
    topics: "statutory residence test, srt, sufficient ties",
    text: "You are UK resident if you spend at least 183 midnights there in a tax year, which starts on 6 April. Tests for a UK home and for full-time work can settle it with fewer. Otherwise your ties decide: family, accommodation, work, more than 90 days in either of the last two years and, for recent residents, at least as many midnights in the UK as in any other country. The more ties you have, the fewer days make you resident: with four, a recent resident needs only 16.",
    source: createGuideSource("uk-statutory-residence-test"),
  },
  {
    id: "uk-split-year",
    countryCode: "GB",
    title: "UK split-year treatment",
    topics: `split year, uk split year, uk mid year, uk midyear, uk halfway year, uk partway year,
      uk part year, uk middle tax year, move halfway year, move mid year`,
    text: "UK residence is decided for a whole tax year. In a year when you arrive or leave, it can be split into a UK part and an overseas part, but only in one of eight set cases. They cover starting or ending full-time work abroad, joining a partner who does, starting full-time work in the UK, and giving up or taking a UK home. UK income can still be taxed in the overseas part.",
    source: createGuideSource("uk-statutory-residence-test"),
  },
  {
    id: "uk-leaving",
    countryCode: "GB",
    title: "Leaving the UK",
    topics: `leave uk, left uk, p85, hmrc leave, hmrc move, uk move abroad, emigrate uk,
      pay uk tax live`,
    text: "Tell HMRC if you are leaving for good, or going to work abroad full time for at least a whole tax year. Use form P85, or the residence pages (SA109) if you send a Self Assessment return. Send both if you will work full time for a UK employer. HMRC then works out whether you are owed a refund for that year. UK income, such as rent, can stay taxable after you go.",
    source: {
      name: "GOV.UK, Tax if you leave the UK to live abroad",
      url: "https://www.gov.uk/tax-right-retire-abroad-return-to-uk",
    },
  },
  {
    id: "uk-temporary-non-residence",
    countryCode: "GB",
    title: "Returning to the UK within five years",
    topics:
      "temporary non resident, return live uk, move back uk, come back uk, uk five year rule, uk exit tax",
    text: "The UK’s rule for leavers bites when they come back. If you were solely UK resident in at least four of the seven tax years before you left, and you are away for five years or less, certain gains and income from your time abroad are taxed in the year you return.",
    source: createGuideSource("exit-taxes-when-a-family-moves"),
  },
  {
    id: "uk-fig-regime",
    countryCode: "GB",
    title: "UK foreign income and gains (FIG) regime",
    topics: `fig regime, fig relief, fig claim, fig uk, fig tax, fig rules, foreign income gains, non dom,
      nondom status, non domiciled, remittance basis, uk foreign income`,
    text: "The remittance basis for non-doms ended on 6 April 2025, and UK residents now generally pay tax on their worldwide income and gains. If you arrive after at least 10 consecutive tax years of non-residence, you can claim relief on qualifying foreign income and gains in your first four years. You claim year by year, and a claim costs you that year’s personal allowance.",
    source: createGuideSource("uk-non-dom"),
  },
  {
    id: "uk-inheritance-tax",
    countryCode: "GB",
    title: "UK inheritance tax on assets abroad",
    topics: "inheritance tax, uk inheritance tax, iht, uk long term resident",
    text: "Since 6 April 2025, residence rather than domicile decides whether UK inheritance tax reaches your assets abroad. It normally does once you have been UK resident for at least 10 of the previous 20 tax years. After you leave, that lasts for between 3 and 10 more years, depending on how long you lived there.",
    source: createGuideSource("uk-non-dom"),
  },
];
