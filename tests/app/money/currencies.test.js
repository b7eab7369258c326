import { screen } from "@testing-library/react-native";
import { pressButton } from "../../support/interactions";
import { addAccount } from "../../support/moneySteps";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();

async function launchWithAccounts(accounts) {
  const member = await app.backend.createMember();
  for (const account of accounts) await addAccount(member, account);
  await app.launchAs(member);
}

test("a foreign account shows its value in the base currency", async () => {
  await launchWithAccounts([{ name: "Dubai", currency: "AED", balance: "4039.75" }]);
  expect(screen.getByRole("button", { name: /^Dubai/ })).toHaveTextContent(/≈ £800/);
});

test("a missing-rate notice names only the accounts in its currency", async () => {
  await launchWithAccounts([
    { name: "Cairo", currency: "EGP", balance: "1" },
    { name: "Kuwait", currency: "KWD", balance: "1" },
  ]);
  expect(screen.getByText("Left out of net worth: Cairo")).toBeOnTheScreen();
});

test("Accounts marks an account that its subtotal excludes", async () => {
  await launchWithAccounts([{ name: "Cairo", currency: "EGP", balance: "1" }]);
  await pressButton("See all accounts");
  expect(await screen.findByText("No rate, not counted")).toBeOnTheScreen();
});
