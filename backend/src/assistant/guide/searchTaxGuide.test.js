import assert from "node:assert/strict";
import { test } from "node:test";
import { NOTES } from "./notes/index.js";
import { searchTaxGuide } from "./searchTaxGuide.js";

// The questions are model-labelled.
const QUESTIONS_BY_NOTE_ID = {
  "tax-residency": ["what is tax residency", "What does it mean to be tax resident?"],
  domicile: ["what is domicile", "Is domicile the same as residence?"],
  "visas-and-certificates": ["Does a digital nomad visa make me tax resident?"],
  "residence-records": ["What records should I keep?"],
  "double-taxation": [
    "Will I be taxed twice?",
    "how does doubel taxaton work",
    "Is there a tax treaty between the UK and Spain?",
  ],
  "treaty-tie-breaker": [
    "What is a treaty tie-breaker?",
    "Can I be tax resident in 2 countries?",
    "what about dual residency",
  ],
  "183-day-rule": ["What is the 183 day rule?", "Am I safe if I stay less than 183 days?"],
  "working-abroad": ["Can I work remotely from Portugal?"],
  "social-security": ["Where do I pay social secuirty if I work abroad?", "Do I need an A1 form?"],
  "pensions-abroad": ["How is my pention taxed?", "What happens to my pension if I move abroad?"],
  "rental-income-abroad": ["Do I pay tax on rental income from my London flat?"],
  "capital-gains-abroad": ["I sold my house overseas", "capital gains when I move abroad"],
  "withholding-tax": ["How are foreign dividends taxed?", "what is witholding tax"],
  crs: ["What's CRS?", "Will my bank report me to the tax office?"],
  "exit-taxes": [
    "What is an exit tax?",
    "What should I do before moving abroad?",
    "what do I need to do when leaving a country",
  ],
  "uk-split-year": [
    "Explain split-year treatment",
    "Can I get split year treatment when leaving the UK?",
  ],
  "uk-residence-test": ["What is the statutory residence test?"],
  "uk-leaving": ["What do I do when I leave Britain?", "Do I need a P85?"],
  "uk-temporary-non-residence": [
    "What if I move back to the UK?",
    "What is temporary non-residence?",
  ],
  "uk-fig-regime": ["What is the FIG regime?", "Is the remitance basis gone?"],
  "uk-inheritance-tax": ["Does UK inheritence tax follow me abroad?"],
  "us-citizens-abroad": ["Do Americans living abroad have to file?"],
  "us-fbar": ["Do I need to file an FBAR as a US citizen abroad?", "when is the fbra due"],
  "us-fatca": ["What is FACTA?"],
  "us-expatriation": ["What if I renounce my citizenship?"],
  "es-beckham": ["Do I qualify for the Beckam law?"],
  "es-modelo-720": ["What is Modelo 720?"],
  "pt-ifici": ["Is NHR still open?"],
  "it-impatriati": ["Are there tax breaks in Italy?"],
  "nl-expat-scheme": ["How does the 30% ruling work?"],
  "cy-non-dom": ["Tell me about non-dom status in Cyprus"],
  "ae-certificate": ["How do I get a tax residency certificate in Dubai?"],
  "de-exit-tax": ["Is there a German exit tax?"],
  "fr-exit-tax": ["Does France have an exit tax?"],
  "ca-departure-tax": ["Will I be taxed when I leave Canada?"],
};

for (const { id } of NOTES) {
  for (const question of QUESTIONS_BY_NOTE_ID[id]) {
    test(`searchTaxGuide ranks ${id} first for "${question}"`, () => {
      assert.equal(searchTaxGuide(question)[0]?.id, id);
    });
  }
}

for (const question of [
  "",
  "What's the weather in Spain?",
  "Give me a recipe with figs",
  "Where did David Beckham play?",
  "How much rent did I pay last month?",
  "Book me a double room",
  "How do I split a bill?",
  "How much tax do I owe?",
  "Can I get a taxi to the airport exit?",
  "What is the inheritance tax in Spain?",
  "Is there non-dom status in Malta?",
  "When do I have to leave France?",
  "Should I buy bitcoin?",
  "Is my cat tax resident?",
  "How much did I get in rental income?",
]) {
  test(`searchTaxGuide returns nothing for "${question}"`, () => {
    assert.deepEqual(searchTaxGuide(question), []);
  });
}
