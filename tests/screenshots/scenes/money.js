import { TEST_LOGINS } from "@bideworth/dev-backend/seed/testLogins.js";

const EXTREME_ACCOUNTS = [
  {
    name: "Emirates National Investments discretionary portfolio (joint with Sam)",
    type: "investment",
    currency: "AED",
    balance: "987654321.99",
    owner: "business",
  },
  { name: "Bridging loan", type: "loan", currency: "GBP", balance: "-912345678.90" },
  { name: "Tokyo", type: "savings", currency: "JPY", balance: "123456789" },
  { name: "Kuwait", type: "current", currency: "KWD", balance: "250.750" },
];

function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.scrollIntoView());
}

export async function captureHome({ page, captureScreen, logIn, pressButton, waitForText }) {
  await logIn(TEST_LOGINS.member);
  await captureScreen("home");
  await pressButton(/^Show all/);
  await captureScreen("home-actions");
  await scrollToText(page, "Accounts");
  await captureScreen("home-accounts");
  await pressButton(/^Tax Checkup/);
  await captureScreen("tax-checkup");
  await pressButton("Back");
  await pressButton(/^Net worth/);
  await waitForText("By currency");
  await page.getByLabel("Chart of net worth over time").click();
  await captureScreen("net-worth");
  await scrollToText(page, "By account type");
  await captureScreen("net-worth-split");
}

export async function captureAccounts({
  page,
  captureScreen,
  logIn,
  pressButton,
  pressElement,
  waitForText,
}) {
  await logIn(TEST_LOGINS.member);
  await pressButton("See all accounts");
  await waitForText("These are different");
  await captureScreen("accounts");
  await pressButton(/^Everyday/);
  await waitForText("Tesco");
  await captureScreen("account");
  await pressButton("Back");
  await scrollToText(page, "Banks");
  await captureScreen("banks");
  await pressButton("Connect a bank");
  await captureScreen("connect-bank");
  await pressButton(/Thames Bank/);
  await captureScreen("bank-link");
  await pressButton("Back");
  await pressButton("Add an account or debt by hand");
  await pressElement("radio", "Credit card");
  await captureScreen("manual-account");
}

export async function captureExtremes({ server, captureScreen, logIn, pressButton, waitForText }) {
  const member = await server.createMember({ displayName: "Maximiliana-Alexandrina Fairweather" });
  for (const account of EXTREME_ACCOUNTS) await member.client.post("/accounts").send(account);
  await logIn(member);
  await captureScreen("extreme-home");
  await pressButton("See all accounts");
  await waitForText("Updated");
  await captureScreen("extreme-accounts");
}

export async function captureTransactions({
  page,
  captureScreen,
  logIn,
  pressButton,
  waitForText,
}) {
  await logIn(TEST_LOGINS.member);
  await pressButton("See all transactions");
  await waitForText("Yesterday");
  await captureScreen("transactions");
  await pressButton("Not Me");
  await pressButton("Back");
  await waitForText("Contact your bank about");
  await scrollToText(page, "Priority Actions");
  await captureScreen("not-me");
  await pressButton(/^Zenith Digital/);
  await waitForText("On your statement");
  await captureScreen("transaction");
}

export async function captureProperty({
  captureScreen,
  logIn,
  pressButton,
  pressElement,
  pickCountry,
  fillField,
}) {
  await logIn(TEST_LOGINS.newcomer);
  await captureScreen("home-empty");
  await pressButton("Add a property");
  await pressElement("radio", "Home");
  await captureScreen("property-type");
  await pressButton("Continue");
  await pickCountry("Portugal");
  await pressButton("Continue");
  await fillField("Estimated value in EUR", "350.000,50");
  await captureScreen("property-value");
  await pressButton("Continue");
  await fillField("Your share (%)", "50");
  await pressButton("Continue");
  await pressElement("radio", "Yes");
  await pressButton("Continue");
  await fillField("Amount owed in EUR", "€ 120 000");
  await captureScreen("property-mortgage");
  await pressButton("Continue");
  await captureScreen("property-review");
}

// Scenes run in name order. This one adds an account, so it follows captureProperty's empty Home.
export async function captureRateEntry({
  captureScreen,
  logIn,
  pressButton,
  pressElement,
  fillField,
  waitForText,
}) {
  await logIn(TEST_LOGINS.newcomer);
  await pressButton("Add an account or debt by hand");
  await fillField("Name", "Cairo savings");
  await pressButton(/Currency/);
  await fillField("Search currencies", "EGP");
  await pressElement("radio", /EGP/);
  await fillField("Balance in EGP", "12.500.000");
  await pressButton("Save");
  await waitForText("No exchange rate for EGP");
  await captureScreen("missing-rate");
  await pressButton("Add rate");
  await captureScreen("custom-rate");
}
