import assert from "node:assert/strict";
import { after, test } from "node:test";
import { TEST_LOGINS } from "@bideworth/dev-backend/seed/testLogins.js";
import { startBrowserPreview } from "../support/browserPreview.js";

const preview = await startBrowserPreview();
after(() => preview.stop());

test("a member approves a bank in its consent page and sees the total after a reload", async () => {
  const { page, logIn, pressButton, waitForText } = await preview.openApp();
  await logIn(TEST_LOGINS.newcomer);
  await pressButton("Connect your first bank");
  const [consentPage] = await Promise.all([page.waitForEvent("popup"), pressButton(/Thames Bank/)]);
  await consentPage.getByRole("link", { name: "Allow" }).click();
  await waitForText("We found 3 accounts.");
  await page.reload();

  assert.equal(await page.getByText(/^£71,/).first().textContent(), "£71,362.75");
});

test("a tap on the backdrop closes a sheet", async () => {
  const { page, logIn, openTab, pressButton } = await preview.openApp();
  await logIn(TEST_LOGINS.member);
  await openTab("More");
  await pressButton("Sign Out");
  const sheetTitle = page.getByText("Sign out of this phone?");
  await sheetTitle.waitFor();
  await pressButton("Close this panel");
  await sheetTitle.waitFor({ state: "detached" });

  assert.equal(await page.getByRole("heading", { name: "More" }).isVisible(), true);
});
