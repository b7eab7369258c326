import { FAKE_TRANSCRIPT } from "@bideworth/dev-backend/fakes/fakeTranscriber.js";
import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { screen } from "@testing-library/react-native";
import { fillField, openTab, pressButton } from "../../support/interactions";
import { setUpTestApp } from "../../support/testApp";

const FIELD_LABEL = "Ask a question";
const ACCOUNT = { name: "Rainy day", type: "savings", currency: "GBP", balance: "1250.00" };

const app = setUpTestApp();

async function openAssistant(plan = "advanced") {
  const member = await app.backend.createMember({ plan });
  await member.client.post("/accounts", ACCOUNT);
  await app.launchAs(member);
  await openTab("Assistant");
}

test("a suggestion is answered and counted", async () => {
  await openAssistant();
  await pressButton("What is my net worth?");
  expect(await screen.findByText("Your net worth today is £1,250.00.")).toBeOnTheScreen();
  expect(screen.getByText("This is not tax advice.")).toBeOnTheScreen();
  expect(screen.getByText("49 questions left this month")).toBeOnTheScreen();
});

test("an answer links to its screen", async () => {
  await openAssistant();
  await fillField(FIELD_LABEL, "days in spain in 2025");
  await pressButton("Send");
  await pressButton("See days in Spain");
  expect(await screen.findByText("Days in 2025")).toBeOnTheScreen();
});

test("hiding balances masks the amounts in an answer", async () => {
  await openAssistant();
  await pressButton("What is my net worth?");
  await screen.findByText(/Your net worth today/);
  await openTab("Home");
  await pressButton("Hide balances");
  await openTab("Assistant");
  expect(await screen.findByText(/^Your net worth today is \D+$/)).toBeOnTheScreen();
});

test("a spoken question shows its transcript", async () => {
  await openAssistant();
  app.fakes.audio.recordedSeconds = 3;
  await pressButton("Record with your voice");
  await pressButton("Send recording");
  expect(await screen.findByText(FAKE_TRANSCRIPT)).toBeOnTheScreen();
});

test("a file that cannot be read keeps the draft", async () => {
  await openAssistant();
  app.fakes.files.queuePick({ name: "Blank.pdf", bytes: createSamplePdf([]) });
  await pressButton("Attach a photo or PDF");
  await pressButton("Choose a file");
  await screen.findByText("Blank.pdf");
  await fillField(FIELD_LABEL, "What does it say?");
  await pressButton("Send");
  expect(await screen.findByText(/couldn’t find any text/)).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue("What does it say?");
  expect(screen.getByRole("button", { name: "Remove Blank.pdf" })).toBeOnTheScreen();
});

test("offline, the input is disabled with a note", async () => {
  await openAssistant();
  await screen.findByLabelText(FIELD_LABEL);
  await app.setOnline(false);
  expect(screen.getByText("The assistant needs a connection")).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toBeDisabled();
});

test("the last question of the month disables the input with a note", async () => {
  const member = await app.backend.createMember({ plan: "advanced" });
  const postQuestion = () =>
    member.client.post("/assistant/turns", { text: "spain’s residency rule" });
  await Promise.all(Array.from({ length: 49 }, postQuestion));
  await member.client.delete("/assistant/turns");
  await app.launchAs(member);
  await openTab("Assistant");
  await pressButton("What is my net worth?");
  expect(await screen.findByText("You’ve used this month’s questions")).toBeOnTheScreen();
  expect(screen.getByLabelText(FIELD_LABEL)).toBeDisabled();
});

test("Starter sees which plan includes the assistant", async () => {
  await openAssistant("starter");
  expect(await screen.findByText("The assistant comes with Advanced")).toBeOnTheScreen();
});
