import assert from "node:assert/strict";
import { after, test } from "node:test";
import { TEST_LOGINS } from "@bideworth/dev-backend/seed/testLogins.js";
import { startBrowserPreview } from "../support/browserPreview.js";

const preview = await startBrowserPreview();
after(() => preview.stop());

test("the /dev page exchanges messages with the app as the advisor", async () => {
  const { logIn, openTab, fillField, pressButton, waitForText } = await preview.openApp();
  await logIn(TEST_LOGINS.member);
  await openTab("Advisor");
  const advisorConsole = await preview.openApp();
  await advisorConsole.page.goto(`${preview.server.url}/dev`);
  await advisorConsole.fillField("Message", "Did you land?");
  await advisorConsole.pressButton("Send message");
  await waitForText("Did you land?");
  await fillField("Write a message", "Yes, last night.");
  await pressButton("Send");

  const reply = advisorConsole.page.getByText("Yes, last night.");
  assert.equal(await reply.textContent(), "member: Yes, last night.");
});

test("the /dev page shows the reminder for a trial that it made end soon", async () => {
  const { page, fillField, pressButton } = await preview.openApp();
  await page.goto(`${preview.server.url}/dev`);
  await fillField("email", TEST_LOGINS.newcomer.email);
  await page.getByLabel("source").selectOption("trial");
  await Promise.all([page.waitForEvent("load"), pressButton("Set plan")]);
  await pressButton("Check now");

  const summary = page.locator("summary", { hasText: "trial ends" });
  assert.match(await summary.textContent(), /to new@example\.com$/);
});
