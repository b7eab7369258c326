import { screen } from "@testing-library/react-native";
import { pressButton } from "../support/interactions";
import { chooseShowing, createPartnerShare } from "../support/moneySteps";
import { setUpTestApp } from "../support/testApp";

const app = setUpTestApp();
const EDIT_CONTROL_PATTERN =
  /^(Add|Connect|Import|Edit|Update |Rename|Delete|Reconnect|I Know This|Not Me|Tax Checkup)/;

beforeEach(async () => {
  const { viewer } = await createPartnerShare(app);
  await app.launchAs(viewer);
  await chooseShowing(/Sam Rivera/);
  await screen.findByText("Everyday");
});

function expectReadOnlyScreen() {
  expect(screen.getByText("Sam’s money")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: EDIT_CONTROL_PATTERN })).not.toBeOnTheScreen();
  expect(screen.queryByText("Hide this account")).not.toBeOnTheScreen();
}

test("only the shared account appears", () => {
  expect(screen.queryByText(/Travel card|Savings|Rainy day/)).not.toBeOnTheScreen();
});

test("net worth totals the shared account", () => {
  expect(screen.getByRole("button", { name: /Net worth/ })).toHaveTextContent(/£8,412\.60/);
});

test("Home is read-only under the partner's name", () => {
  expectReadOnlyScreen();
});

test.each([
  ["Accounts", "See all accounts", /Updated/],
  ["Account", /^Everyday/, "Recent transactions"],
  ["Transactions", "See all transactions", "Tesco"],
])("%s is read-only under the partner's name", async (_, buttonName, expectedText) => {
  await pressButton(buttonName);
  await screen.findAllByText(expectedText);
  expectReadOnlyScreen();
});
