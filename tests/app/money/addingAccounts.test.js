import { screen } from "@testing-library/react-native";
import { fillField, openTab, pressButton, pressElement } from "../../support/interactions";
import { addAccount, pullToRefresh } from "../../support/moneySteps";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();
let member;

beforeEach(async () => {
  member = await app.backend.createMember();
  await app.launchAs(member);
});

async function startManualAccount(currency, balanceText) {
  await pressButton("Add an account or debt by hand");
  await fillField("Name", "My account");
  await pressButton(/Currency/);
  await fillField("Search currencies", currency);
  await pressElement("radio", new RegExp(currency));
  await fillField(`Balance in ${currency}`, balanceText);
}

test("linking a bank leads to its accounts", async () => {
  await pressButton("Connect your first bank");
  await pressButton(/Thames Bank/);
  await pressButton("View accounts");
  expect(await screen.findByText("£8,412.60")).toBeOnTheScreen();
});

test("a denied consent shows what to do", async () => {
  app.fakes.browser.outcome = "deny";
  await pressButton("Connect your first bank");
  await pressButton(/Thames Bank/);
  expect(await screen.findByText(/Your bank didn’t give access/)).toBeOnTheScreen();
});

test("a typed AED account is converted into net worth", async () => {
  await startManualAccount("AED", "4.039,75");
  await pressButton("Save");
  expect(await screen.findByText("£800.00")).toBeOnTheScreen();
});

test("a typed balance shows how it was read", async () => {
  await startManualAccount("EUR", "12.345");
  expect(screen.getByText("Read as €12,345.00")).toBeOnTheScreen();
});

test("an ambiguous balance shows what to type for each reading", async () => {
  await startManualAccount("KWD", "250.750");
  await pressButton("Save");
  expect(await screen.findByText(/250750 for thousands, or 250\.7500 for/)).toBeOnTheScreen();
});

test("marking an owed card as in credit needs no retyped balance", async () => {
  await addAccount(member, { name: "Visa", type: "card", balance: "-40" });
  await pullToRefresh();
  await pressButton(/^Visa/);
  await pressButton("Edit name or balance");
  await openTab("In credit");
  await pressButton("Save");
  expect(await screen.findByText("£40.00")).toBeOnTheScreen();
});

test.each([
  ["Owed", "−£32.00"],
  ["In credit", "£32.00"],
])("a card of 40 EUR marked %s gives a net worth of %s", async (direction, expectedTotal) => {
  await startManualAccount("EUR", "40");
  await pressElement("radio", "Credit card");
  await openTab(direction);
  await pressButton("Save");
  expect(await screen.findByText(expectedTotal)).toBeOnTheScreen();
});

test("typing a missing rate brings the account into net worth", async () => {
  await startManualAccount("EGP", "50,000");
  await pressButton("Save");
  await pressButton("Add rate");
  await fillField("EGP per GBP", "62,5");
  await pressButton("Save");
  expect(await screen.findByText("£800.00")).toBeOnTheScreen();
});

test("pull to refresh shows an account added elsewhere", async () => {
  await addAccount(member, { name: "Pension", balance: "5" });
  await pullToRefresh();
  expect(await screen.findByText("Pension")).toBeOnTheScreen();
});
