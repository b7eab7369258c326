import { DAY_MS } from "@bideworth/domain/calendar";
import { screen, waitFor } from "@testing-library/react-native";
import { pressButton } from "../support/interactions";
import { linkBank, pullToRefresh } from "../support/moneySteps";
import { setUpTestApp } from "../support/testApp";

const app = setUpTestApp();
const QUESTION = "These look like the same account — merge?";

test("two links to one account merge after one question, with no transaction lost or doubled", async () => {
  const member = await app.backend.createMember();
  const addFare = () =>
    member.client.post("/dev/banks/charges", {
      institutionId: "norte",
      merchant: "Metro",
      amount: "2.20",
    });
  await addFare();
  await addFare();
  await linkBank(app, member, "norte");
  await linkBank(app, member, "norte");
  await app.launchAs(member);

  await pressButton("See all accounts");
  expect(await screen.findAllByText(QUESTION)).toHaveLength(1);
  await pressButton("Merge");
  await waitFor(() => expect(screen.getAllByText("Cuenta corriente")).toHaveLength(1));
  expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();

  await pressButton(/^Cuenta corriente/);
  await pressButton("See all transactions");
  expect(await screen.findAllByText("Metro")).toHaveLength(2);

  await app.advanceTime(DAY_MS);
  await addFare();
  await pullToRefresh();
  await waitFor(() => expect(screen.getAllByText("Metro")).toHaveLength(3));
});
