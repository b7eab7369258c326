import { createGuideSource } from "./sources.js";

export const US_NOTES = [
  {
    id: "us-citizens-abroad",
    countryCode: "US",
    title: "US citizens living abroad",
    topics: `us citizen tax, us citizen file, us citizen abroad, us tax abroad, us file abroad,
      citizenship based tax, feie, foreign earned income, 2555, physical presence test, bona fide`,
    text: "US citizens generally owe US tax on their worldwide income wherever they live, and must file to claim any relief. For 2026, Form 2555 can exclude up to $132,900 of pay earned abroad. You need a tax home abroad, and either a full tax year of residence there or 330 full days abroad in 12 consecutive months. The exclusion doesn’t remove self-employment tax. The foreign tax credit is the other main relief.",
    source: createGuideSource("us-foreign-earned-income-2555"),
  },
  {
    id: "us-fbar",
    countryCode: "US",
    title: "FBAR: reporting accounts outside the US",
    topics: `fbar, fincen, us report foreign account, us report bank account, us declare account,
      foreign bank account report`,
    text: "A US citizen or resident files an FBAR when the highest balances of their accounts outside the US add up to more than $10,000 in a calendar year. The limit is for all the accounts together. It goes to FinCEN online, separately from your tax return, and is due on 15 April, with an automatic extension to 15 October.",
    source: createGuideSource("us-fbar-and-fatca-8938"),
  },
  {
    id: "us-fatca",
    countryCode: "US",
    title: "FATCA and Form 8938",
    topics: "fatca, 8938, us foreign financial assets",
    text: "US taxpayers report foreign financial assets on Form 8938 once they pass a threshold. If you qualify as living abroad and don’t file jointly, that is more than $200,000 at the end of the year or more than $300,000 at any time. For a joint return it is $400,000 and $600,000. The thresholds are lower if you live in the US. The form doesn’t replace the FBAR.",
    source: createGuideSource("us-fbar-and-fatca-8938"),
  },
  {
    id: "us-expatriation",
    countryCode: "US",
    title: "Giving up US citizenship or a green card",
    topics: `renounce citizenship, renounce us, renunciation, us exit tax, covered expatriate,
      surrender green card, abandon green card, green card exit tax`,
    text: "The US exit tax can apply if you give up citizenship, or a green card held in at least 8 of the last 15 tax years. For 2026 you are normally covered if your net worth is $2,000,000 or more, your average US income tax over five years was above $211,000, or you can’t certify five years of tax compliance. Most of your property is then treated as sold, with the first $910,000 of gain excluded.",
    source: createGuideSource("us-expatriation-exit-tax"),
  },
];
