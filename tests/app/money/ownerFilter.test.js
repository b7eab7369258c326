import { openLinkTarget } from "@bideworth/mobile/src/stores/linkStore";
import { act, screen } from "@testing-library/react-native";
import { fillField, pressButton, pressElement } from "../../support/interactions";
import { addAccount } from "../../support/moneySteps";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();

beforeEach(async () => {
  const member = await app.backend.createMember();
  await addAccount(member, { name: "Pension", balance: "100" });
  await app.launchAs(member);
  await pressElement("radio", "Business");
});

async function startManualAccount() {
  await pressButton("See all accounts");
  await pressButton("Add an account or debt by hand");
  await fillField("Name", "Float");
  await fillField("Balance in GBP", "7");
}

test("the filter carries over from Home to Accounts", async () => {
  await pressButton("See all accounts");
  expect(await screen.findByText("No accounts under “Business”")).toBeOnTheScreen();
});

test("a link to Accounts clears the filter", async () => {
  await act(async () => openLinkTarget("accounts"));
  expect(await screen.findByText("Pension")).toBeOnTheScreen();
});

test("a new account starts with the filtered owner", async () => {
  await startManualAccount();
  expect(screen.getByRole("radio", { name: "Business" })).toBeChecked();
});

test("an account saved for another owner is listed", async () => {
  await startManualAccount();
  await pressElement("radio", "Mine");
  await pressButton("Save");
  expect(await screen.findByText("Float")).toBeOnTheScreen();
});

test("a newly linked bank's accounts are listed", async () => {
  await pressButton("See all accounts");
  await pressButton("Connect a bank");
  await pressButton(/Thames Bank/);
  await pressButton("View accounts");
  expect(await screen.findByText("Everyday")).toBeOnTheScreen();
});
