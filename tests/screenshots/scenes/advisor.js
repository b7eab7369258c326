import { readFile } from "node:fs/promises";
import { createAdvisor } from "@bideworth/backend/src/services/advisor/advisorAccountService.js";
import {
  answerInvite,
  postText,
  sendInvite,
} from "@bideworth/backend/tests/support/advisorThreads.js";
import { TEST_LOGINS, TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";

const PHOTO_URL = new URL("../../../mobile/src/assets/icon.png", import.meta.url);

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
  await pressButton(/^Show all/);
  await page
    .getByText("Document requested")
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
  await captureScreen("priority-actions");
  await openTab("Advisor");
  await waitForText("Choose a file");
  await captureScreen("thread");
  await page.getByText("Engagement letter.pdf").scrollIntoViewIfNeeded();
  await pressButton("Record with your voice");
  await waitForText("0:02");
  await captureScreen("recording");
  await pressButton("Discard recording");
  await openTab("Tasks · 2");
  await captureScreen("tasks");
  await openTab("Messages");
  const bytes = [...(await readFile(PHOTO_URL))];
  await page.evaluate((pick) => globalThis.bideworthFakes.files.queuePick(pick), {
    name: "Logo.png",
    bytes,
  });
  await pressButton("Attach a photo or PDF");
  await pressButton("Choose a photo");
  await waitForText(/^10:\d\d · Sent/);
  await captureScreen("photo");
  await page.evaluate(() => globalThis.bideworthFakes.network.setOnline(false));
  await fillField("Write a message", "I will send it when I land.");
  await pressButton("Send");
  await captureScreen("offline");
}

// Scenes run in alphabetical order, and this one ends the link that captureThread needs.
export async function captureThreadEnded({
  page,
  captureScreen,
  logIn,
  openTab,
  fillField,
  pressButton,
  waitForText,
  server,
}) {
  await logIn(TEST_LOGINS.member);
  await openTab("Advisor");
  await pressButton(/Ruiz Tax Partners/);
  await captureScreen("profile");
  await pressButton("Back");
  await page.evaluate(() => globalThis.bideworthFakes.network.setOnline(false));
  await fillField("Write a message", "One more question about Spain.");
  await pressButton("Send");
  const { email } = TEST_LOGINS.member;
  const { body } = await server.anonymousClient
    .post("/auth/login")
    .send({ email, password: TEST_PASSWORD });
  await server.createClient(body.token).delete("/advisor");
  await page.evaluate(() => globalThis.bideworthFakes.network.setOnline(true));
  await waitForText("Not sent");
  await captureScreen("failed");
}

export async function captureInvite({ captureScreen, logIn, openTab, pressButton, waitForText }) {
  await logIn(TEST_LOGINS.partner);
  await openTab("Advisor");
  await waitForText("What an advisor sees");
  await captureScreen("invite");
  await pressButton("Accept");
  await waitForText("No messages yet");
  await captureScreen("empty");
}

export async function captureNoAdvisor({ captureScreen, logIn, openTab, waitForText }) {
  await logIn(TEST_LOGINS.newcomer);
  await openTab("Advisor");
  await waitForText("No advisor yet");
  await captureScreen("none");
}

export async function captureExtremes({ captureScreen, logIn, openTab, waitForText, server }) {
  const member = await server.createMember({ plan: "expert" });
  const { token } = await createAdvisor(server.dependencies, {
    displayName: "María-José Fernández de Córdoba y O’Neill",
    firm: "Fernández de Córdoba, Featherstonehaugh & Partners International LLP",
  });
  const client = server.createClient(token);
  const threadId = await sendInvite({ client }, member);
  const threadPath = `/advisor-api/threads/${threadId}`;
  await answerInvite(member, threadId, "accepted");
  await client.post(`${threadPath}/tasks`).send({
    kind: "document_request",
    title: "Wohnsitzbescheinigung and Einkommensteuerbescheid for 2024 and 2025, all pages",
  });
  await postText(
    { client, threadPath },
    "The loss is −£123,456,789.00. Sign at https://example.com/sign/8f14e45fceea167a5a36dedd4bea2543.",
  );
  await logIn(member);
  await openTab("Advisor");
  await waitForText("The loss is");
  await captureScreen("extremes");
}
