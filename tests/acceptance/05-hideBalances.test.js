import { screen } from "@testing-library/react-native";
import { pressButton } from "../support/interactions";
import { setUpTestApp } from "../support/testApp";

const app = setUpTestApp();

beforeEach(async () => {
  const member = await app.backend.createMember();
  await member.client.post("/accounts", {
    name: "Savings",
    type: "savings",
    currency: "EUR",
    balance: "1000",
  });
  await app.launchAs(member);
  await screen.findByText("£800.00");
  await pressButton("Hide balances");
});

function expectAmountsMasked() {
  expect(screen.getAllByText("•••")).toHaveLength(2);
  expect(screen.queryByText(/[£€]/)).not.toBeOnTheScreen();
}

test("the eye masks every amount on Home", () => {
  expectAmountsMasked();
});

test("amounts stay masked after a relaunch", async () => {
  await app.relaunchApp();
  expectAmountsMasked();
});
