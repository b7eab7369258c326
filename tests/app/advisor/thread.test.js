import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fillField, openTab, pressButton, pressElement } from "../../support/interactions";
import { createAdvisedMember } from "../../support/testAdvisor";
import { setUpTestApp } from "../../support/testApp";

const RECORD_LABEL = "Record with your voice";
const DAMAGED_PDF = new TextEncoder().encode("%PDF-1.4\nNot a document\n%%EOF\n");

const app = setUpTestApp();
let member;
let advisor;

beforeEach(async () => {
  ({ member, advisor } = await createAdvisedMember(app.backend));
  app.fakes.audio.recordedSeconds = 42;
});

async function openThread() {
  await app.launchAs(member);
  await openTab("Advisor");
  await screen.findByLabelText("Write a message");
}

async function sendText(body) {
  await fillField("Write a message", body);
  await pressButton("Send");
}

async function attachPdf(bytes = createSamplePdf()) {
  app.fakes.files.queuePick({ name: "März 2026 (1).pdf", bytes });
  await pressButton("Attach a photo or PDF");
  await pressButton("Choose a file");
  await screen.findByText("März 2026 (1).pdf");
}

function fireRecordEvent(eventName, pageX = 300) {
  const button = screen.getByRole("button", { name: RECORD_LABEL });
  return act(async () => fireEvent(button, eventName, { nativeEvent: { pageX } }));
}

function waitForSentCount(expectedCount) {
  return waitFor(() => expect(screen.getAllByText(/· Sent$/)).toHaveLength(expectedCount));
}

test("a new message shows on the tab until the thread is opened", async () => {
  await app.launchAs(member);
  await advisor.sendText("Hello");
  const unreadTab = { name: "Advisor, 1 unread message" };
  await screen.findByRole("tab", unreadTab);
  await pressButton(/1 unread message/);
  await waitFor(() => expect(screen.queryByRole("tab", unreadTab)).not.toBeOnTheScreen());
});

test("queued text, voice and a file keep their order across a relaunch", async () => {
  await openThread();
  await app.setOnline(false);
  await attachPdf();
  await fireRecordEvent("longPress");
  await fireRecordEvent("pressOut");
  await sendText("Both are above");
  await app.relaunchApp();
  await app.setOnline(true);
  await openTab("Advisor");
  await waitForSentCount(3);
  expect(await advisor.listMessages()).toMatchObject([
    { fileName: "März 2026 (1).pdf" },
    { kind: "voice", durationSec: 42 },
    { body: "Both are above" },
  ]);
});

test("the thread opens offline after a relaunch", async () => {
  await advisor.sendText("Hello");
  await openThread();
  await screen.findByText("Hello");
  await app.setOnline(false);
  await app.relaunchApp();
  await openTab("Advisor");
  expect(await screen.findByText("Hello")).toBeOnTheScreen();
});

test("a draft survives a relaunch", async () => {
  await openThread();
  await fillField("Write a message", "About the flat in Valencia");
  await app.relaunchApp();
  await openTab("Advisor");
  expect(await screen.findByDisplayValue("About the flat in Valencia")).toBeOnTheScreen();
});

test("a message received during an outage appears after reconnecting", async () => {
  await openThread();
  await app.setOnline(false);
  await advisor.sendText("While you were away");
  await app.setOnline(true);
  expect(await screen.findByText("While you were away")).toBeOnTheScreen();
});

test("scrolling to the oldest message loads the previous page", async () => {
  for (let index = 1; index <= 55; index += 1) await advisor.sendText(`Message ${index}`);
  await openThread();
  await screen.findByText("Message 55");
  const getList = () => screen.getByLabelText("Conversation");
  expect(getList().props.data).toHaveLength(50);
  await act(async () => fireEvent(getList(), "endReached"));
  await waitFor(() => expect(getList().props.data).toHaveLength(55));
});

test("a refused file names its cause and does not block later messages", async () => {
  await openThread();
  await attachPdf(DAMAGED_PDF);
  await sendText("Next");
  await waitForSentCount(1);
  expect(screen.getByText(/^Not sent\. That file is damaged/)).toBeOnTheScreen();
});

test("a damaged file offers no retry", async () => {
  await openThread();
  await attachPdf(DAMAGED_PDF);
  await screen.findByText(/^Not sent/);
  expect(screen.queryByText("Tap to retry")).not.toBeOnTheScreen();
});

test("a message refused for its plan is sent with a tap after an upgrade", async () => {
  const setPlan = (plan) =>
    app.backend.callFunction(
      "@bideworth/backend/src/services/plans/subscriptionService.js",
      "grantPlan",
      { userId: member.userId, plan },
    );
  ({ member } = await createAdvisedMember(app.backend, { plan: "starter" }));
  await setPlan("expert");
  await openThread();
  await setPlan("none");
  await sendText("Hello");
  await screen.findByText(/^Not sent/);
  await setPlan("expert");
  await pressButton("Tap to retry");
  await waitForSentCount(1);
});

test("text over the length limit stays in the field", async () => {
  await openThread();
  await sendText("a".repeat(4002));
  expect(screen.getByText(/2 characters too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Write a message")).toHaveDisplayValue("a".repeat(4002));
});

test("hiding balances masks amounts in messages", async () => {
  await advisor.sendText("You owe €12,400 for 2025");
  await app.launchAs(member);
  await pressButton("Hide balances");
  await openTab("Advisor");
  expect(await screen.findByText("You owe ••• for 2025")).toBeOnTheScreen();
});

test("a URL in a message opens in the browser", async () => {
  await advisor.sendText("Please sign at https://example.com/sign/7.");
  await openThread();
  await pressElement("link", "https://example.com/sign/7");
  expect(app.fakes.browser.openedUrls).toEqual(["https://example.com/sign/7"]);
});

test("sliding left discards a held recording", async () => {
  await openThread();
  await fireRecordEvent("longPress");
  await fireRecordEvent("touchMove", 150);
  await fireRecordEvent("pressOut");
  await sendText("Only this");
  await waitForSentCount(1);
  expect(await advisor.listMessages()).toMatchObject([{ kind: "text" }]);
});

test("a recording made with two taps can be played", async () => {
  await openThread();
  await pressButton(RECORD_LABEL);
  await pressButton("Send recording");
  await waitForSentCount(1);
  await pressButton("Play voice note, 0:42");
  expect(await screen.findByText("0:01")).toBeOnTheScreen();
});

test("a recording stops at five minutes and can still be sent", async () => {
  app.fakes.audio.recordedSeconds = 300;
  await openThread();
  await pressButton(RECORD_LABEL);
  await screen.findByText("Recording stopped");
  await pressButton("Send recording");
  await waitForSentCount(1);
  expect(await advisor.listMessages()).toMatchObject([{ durationSec: 300 }]);
});

test("the microphone permission is explained before it is requested", async () => {
  app.fakes.audio.permission = "undetermined";
  await openThread();
  await pressButton(RECORD_LABEL);
  await screen.findByText("Use your microphone?");
  expect(app.fakes.audio.permission).toBe("undetermined");
  await pressButton("Continue");
  expect(app.fakes.audio.permission).toBe("granted");
});
