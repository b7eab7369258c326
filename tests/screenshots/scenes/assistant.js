import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { TEST_LOGINS } from "@bideworth/dev-backend/seed/testLogins.js";

const LEASE_LINES = [
  "Tenancy agreement for the Valencia flat.",
  "The notice period is two months.",
];

export async function captureThread({
  page,
  captureScreen,
  logIn,
  openTab,
  fillField,
  pressButton,
  waitForText,
}) {
  await logIn(TEST_LOGINS.member);
  await openTab("Assistant");
  await waitForText("See days in Spain");
  await captureScreen("thread");
  await pressButton("Record with your voice");
  await waitForText("0:01");
  await pressButton("Send recording");
  await waitForText("You said");
  await fillField("Ask a question", "can i go to madrid for 4 weeks from 20 november");
  await pressButton("Send");
  await waitForText("Add a trip");
  await captureScreen("trip");
  await page.evaluate(() => globalThis.bideworthFakes.network.setOnline(false));
  await captureScreen("offline");
}

export async function captureFirstUse({
  page,
  captureScreen,
  logIn,
  openTab,
  fillField,
  pressButton,
  waitForText,
}) {
  await logIn(TEST_LOGINS.partner);
  await openTab("Assistant");
  await waitForText("What is my net worth?");
  await captureScreen("empty");
  await page.evaluate((pick) => globalThis.bideworthFakes.files.queuePick(pick), {
    name: "Lease.pdf",
    bytes: [...createSamplePdf(LEASE_LINES)],
  });
  await pressButton("Attach a photo or PDF");
  await pressButton("Choose a file");
  await fillField("Ask a question", "What is the notice period?");
  await captureScreen("draft");
  await pressButton("Send");
  await waitForText("I read Lease.pdf.");
  await captureScreen("attachment");
  await fillField("Ask a question", "How much did I spend on groceries?");
  await pressButton("Send");
  await waitForText(/No question used/);
  await captureScreen("declined");
}

export async function captureLocked({ captureScreen, logIn, openTab, waitForText }) {
  await logIn(TEST_LOGINS.starter);
  await openTab("Assistant");
  await waitForText("The assistant comes with Advanced");
  await captureScreen("locked");
}

export async function captureVeryLongAnswers({
  captureScreen,
  logIn,
  openTab,
  fillField,
  pressButton,
  waitForText,
}) {
  await logIn(TEST_LOGINS.member);
  await openTab("Assistant");
  await fillField("Ask a question", "How much did I spend last month?");
  await pressButton("Send");
  await waitForText(/at today’s rates/);
  await captureScreen("spending");
  await fillField("Ask a question", "x".repeat(200));
  await pressButton("Send");
  await waitForText(/You can ask me about/);
  await fillField("Ask a question", "long ".repeat(420));
  await captureScreen("extremes");
}
