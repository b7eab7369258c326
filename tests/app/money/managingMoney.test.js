import { DAY_MS } from "@bideworth/domain/calendar";
import { isSocketConnected } from "@bideworth/mobile/src/services/socket";
import { act, screen, waitFor } from "@testing-library/react-native";
import { SectionList } from "react-native";
import {
  fillField,
  pickCountry,
  pressButton,
  pressElement,
  setSwitch,
} from "../../support/interactions";
import { addAccount, linkBank } from "../../support/moneySteps";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();

async function launchWithBank() {
  const member = await app.backend.createMember();
  await linkBank(app, member, "thames");
  await app.launchAs(member);
}

async function continueAfter(answering) {
  await answering;
  await pressButton("Continue");
}

function countListedTransactions() {
  return screen.UNSAFE_getByType(SectionList).props.sections.flatMap(({ data }) => data).length;
}

test("a property with a mortgage adds its equity to net worth", async () => {
  await app.launchAs(await app.backend.createMember());
  await pressButton("Add a property");
  await continueAfter(pressElement("radio", "Rental"));
  await continueAfter(pickCountry("Spain"));
  await continueAfter(fillField("Estimated value in EUR", "350.000,50"));
  await continueAfter(fillField("Your share (%)", "50"));
  await continueAfter(pressElement("radio", "Yes"));
  await continueAfter(fillField("Amount owed in EUR", "€ 150 000"));
  expect(screen.getByText("€350,000.50")).toBeOnTheScreen();
  await pressButton("Save property");
  expect(await screen.findByText("£80,000.20")).toBeOnTheScreen();
});

test("updating a property's value keeps its share and mortgage", async () => {
  const member = await app.backend.createMember();
  await member.client.post("/properties", {
    name: "Flat",
    propertyType: "home",
    country: "GB",
    currency: "GBP",
    value: "400000",
    sharePct: 50,
    mortgage: { name: "Flat mortgage", amountOwed: "100000", sharePct: 25 },
  });
  await app.launchAs(member);
  await pressButton(/^Flat/);
  await pressButton("Update value");
  await fillField("Estimated value in GBP", "420,000");
  await pressButton("Save property");
  await screen.findByText("£210,000.00");
  await pressButton("Back");
  expect(await screen.findByText("£185,000.00")).toBeOnTheScreen();
});

test("the owner filter totals the accounts tagged with that owner", async () => {
  await launchWithBank();
  await pressButton(/^Travel card/);
  await screen.findByText("Rename");
  await pressElement("radio", "Business");
  await screen.findByRole("radio", { name: "Business", checked: true });
  await pressButton("Back");
  await pressElement("radio", "Mine");
  expect(await screen.findByText("£72,612.60")).toBeOnTheScreen();
});

test("Home counts a hidden account", async () => {
  await launchWithBank();
  await pressButton(/^Savings/);
  await setSwitch("Hide this account", true);
  await screen.findByRole("switch", { checked: true });
  await pressButton("Back");
  expect(await screen.findByText("1 hidden account isn’t counted.")).toBeOnTheScreen();
});

test("a disconnected bank's accounts stay, marked as not connected", async () => {
  await launchWithBank();
  await pressButton("See all accounts");
  await pressButton(/Connected/);
  await pressButton("Disconnect");
  await screen.findByText("Disconnect Thames Bank?");
  await pressButton("Disconnect now");
  await waitFor(() => expect(screen.queryByText("Connected")).not.toBeOnTheScreen());
  expect(screen.getByRole("button", { name: /^Everyday/ })).toHaveTextContent(/Not connected/);
});

test("a search without the accent finds only that merchant", async () => {
  await launchWithBank();
  await pressButton("See all transactions");
  await screen.findAllByText("Tesco");
  await fillField("Search name or amount", "caffe");
  await waitFor(() => expect(screen.queryAllByText("Tesco").length).toBe(0));
  expect(screen.getAllByText("Caffè Nero").length).toBeGreaterThan(1);
});

test("the end of the transaction list loads the next page", async () => {
  await launchWithBank();
  await pressButton("See all transactions");
  await screen.findAllByText("Tesco");
  await act(() => screen.UNSAFE_getByType(SectionList).props.onEndReached());
  expect(countListedTransactions()).toBe(60);
});

test("the net worth screen shows the change since the first stored balance", async () => {
  const member = await app.backend.createMember();
  const accountId = await addAccount(member, { name: "Pension", balance: "100" });
  await app.advanceTime(2 * DAY_MS);
  await member.client.patch(`/accounts/${accountId}`, { balance: "150" });
  await app.launchAs(member);
  await pressButton(/Net worth/);
  expect(await screen.findByText("Up £50.00 since 12 Oct")).toBeOnTheScreen();
});

test("a bank's sync reaches an open Home without a refresh", async () => {
  const member = await app.backend.createMember();
  await app.launchAs(member);
  await waitFor(() => expect(isSocketConnected()).toBe(true));
  await linkBank(app, member, "thames");
  expect(await screen.findByText("Everyday")).toBeOnTheScreen();
});
