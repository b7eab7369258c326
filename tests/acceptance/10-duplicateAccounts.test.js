import { DAY_MS } from "@bideworth/domain/calendar";
import { screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../support/interactions";
import { linkBank, pullToRefresh } from "../support/moneySteps";
import { setUpTestApp } from "../support/testApp";

const app = setUpTestApp();
const QUESTION = "These look like the same account — merge?";

function addFare(merchant) {
  return app.backend
    .createClient()
    .post("/dev/banks/charges", { institutionId: "norte", merchant, amount: "2.20" });
}

async function mergeAccounts() {
  await pressButton("Merge");
  await waitFor(() => expect(screen.queryAllByText(QUESTION).length).toBe(0));
}

async function openTransactions() {
  await pressButton(/^Cuenta corriente/);
  await pressButton("See all transactions");
}

beforeAll(async () => {
  await addFare("Metro");
  await addFare("Metro");
});

beforeEach(async () => {
  const member = await app.backend.createMember();
  await linkBank(app, member, "norte");
  await linkBank(app, member, "norte");
  await app.launchAs(member);
  await pressButton("See all accounts");
});

test("two links to one account ask one question", async () => {
  expect(await screen.findAllByText(QUESTION)).toHaveLength(1);
});

test("a merge leaves one account", async () => {
  await mergeAccounts();
  expect(screen.getAllByText("Cuenta corriente")).toHaveLength(1);
});

test("a merge keeps two equal fares on one day", async () => {
  await mergeAccounts();
  await openTransactions();
  expect(await screen.findAllByText("Metro")).toHaveLength(2);
});

test("a sync after the merge lists each fare once", async () => {
  await mergeAccounts();
  await openTransactions();
  await app.advanceTime(DAY_MS);
  await addFare("Tram");
  await pullToRefresh();
  await screen.findByText("Tram");
  expect(screen.getAllByText(/^(Metro|Tram)$/)).toHaveLength(3);
});
