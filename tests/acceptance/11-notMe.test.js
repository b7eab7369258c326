import { screen, waitFor } from "@testing-library/react-native";
import { pressButton, pressElement } from "../support/interactions";
import { linkBank } from "../support/moneySteps";
import { setUpTestApp } from "../support/testApp";

const app = setUpTestApp();
const ACTION_TITLE = "Contact your bank about Gadget Depot";

beforeAll(() =>
  app.backend
    .createClient()
    .post("/dev/banks/charges", { institutionId: "norte", merchant: "Gadget Depot", amount: "89" }),
);

beforeEach(async () => {
  const member = await app.backend.createMember();
  await linkBank(app, member, "norte");
  await app.launchAs(member);
  await screen.findByText("New merchant");
  await pressButton("Not Me");
});

test("Not Me clears the flag", async () => {
  await screen.findByText("Marked Not Me");
  expect(screen.queryByText("New merchant")).not.toBeOnTheScreen();
});

test("Not Me adds a Priority Action to contact the bank", async () => {
  expect(await screen.findByText(ACTION_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/Bideworth has not contacted Banco Norte/)).toBeOnTheScreen();
});

test("ticking the Priority Action removes it", async () => {
  await pressElement("checkbox", ACTION_TITLE);
  await waitFor(() => expect(screen.queryByText(ACTION_TITLE)).not.toBeOnTheScreen());
});

test("changing the answer to I Know This removes the Priority Action", async () => {
  await pressButton(/Marked Not Me/);
  await pressButton("Change to I Know This");
  await screen.findByText("You said you know this charge.");
  expect(screen.queryByText(ACTION_TITLE, { includeHiddenElements: true })).not.toBeOnTheScreen();
});
