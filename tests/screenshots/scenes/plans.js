import { sendAlert } from "@bideworth/backend/src/services/settings/alertService.js";
import { TEST_LOGINS } from "@bideworth/dev-backend/seed/testLogins.js";

export async function capturePlans({ captureScreen, logIn, openTab, pressButton, page }) {
  await logIn(TEST_LOGINS.partner);
  await openTab("More");
  await pressButton(/^Plan/);
  await captureScreen("subscribed");
  await page.getByText("Restore purchases").scrollIntoViewIfNeeded();
  await captureScreen("terms");
}

export async function captureTrial({
  captureScreen,
  logIn,
  openTab,
  pressButton,
  pressElement,
  page,
}) {
  await logIn(TEST_LOGINS.newcomer);
  await openTab("More");
  await pressButton(/^Plan/);
  await pressElement("radio", /^Advanced/);
  await captureScreen("trial");
  await page.evaluate(() => {
    globalThis.bideworthFakes.billing.outcome = "refuse";
  });
  await pressButton("Subscribe to Advanced");
  await captureScreen("refused");
}

export async function captureExpiry({ captureScreen, logIn, pressButton, page }) {
  await logIn(TEST_LOGINS.expired);
  await captureScreen("home-expired");
  await page.evaluate(() => {
    globalThis.bideworthFakes.billing.hasCheckout = false;
  });
  await pressButton("Connect your first bank");
  await captureScreen("locked");
}

export async function captureAlerts({ captureScreen, logIn, pressButton, waitForText, server }) {
  const member = await server.createMember();
  await logIn(member);
  await pressButton("Alerts");
  await captureScreen("alerts-empty");
  for (const type of ["reconnect", "unexpected_charge", "advisor_message", "residency_limit"])
    await sendAlert(server.dependencies, { userId: member.userId, type, dedupeKey: "1" });
  await waitForText("4 new");
  await captureScreen("alerts");
  await pressButton("Choose alerts");
  await captureScreen("notifications");
  await pressButton("Back");
  await pressButton("Back");
  await captureScreen("home-bell");
}

export async function captureHelp({ captureScreen, logIn, openTab, pressButton }) {
  await logIn(TEST_LOGINS.newcomer);
  await openTab("More");
  await pressButton("Help");
  await pressButton("How is a travel day counted?");
  await captureScreen("help");
  await pressButton("Replay tour");
  await captureScreen("tour");
}

export async function captureLinkPage({ captureScreen, page, server }) {
  await page.goto(`${server.url}/open/accounts`);
  await captureScreen("link-page");
}
