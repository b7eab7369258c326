import { screen } from "@testing-library/react-native";
import { pressButton } from "../support/interactions";
import { chooseShowing, createPartnerShare } from "../support/moneySteps";
import { setUpTestApp } from "../support/testApp";

const app = setUpTestApp();
const EDIT_CONTROL_PATTERN =
  /^(Add|Connect|Import|Edit|Rename|Delete|Reconnect|I Know This|Not Me|Tax Checkup)/;

beforeEach(async () => {
  const { viewer } = await createPartnerShare(app);
  await app.launchAs(viewer);
  await chooseShowing(/Sam Rivera/);
  await screen.findByText("Everyday");
});

function expectReadOnlyScreen() {
  expect(screen.getByText("Sam’s money")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: EDIT_CONTROL_PATTERN })).not.toBeOnTheScreen();
  expect(screen.queryByRole("switch")).not.toBeOnTheScreen();
}

test("only the shared account appears", () => {
  expect(screen.queryByText(/Travel card|Savings|Rainy day/)).not.toBeOnTheScreen();
  expect(screen.getAllByText("£8,412.60")).toHaveLength(2);
});

test("each screen names the partner and has no edit control", async () => {
  expectReadOnlyScreen();
  await pressButton("See all accounts");
  await screen.findByText(/Updated/);
  expectReadOnlyScreen();
  await pressButton(/^Everyday/);
  await screen.findByText("Recent transactions");
  expectReadOnlyScreen();
  await pressButton("See all transactions");
  await screen.findAllByText("Tesco");
  expectReadOnlyScreen();
});
