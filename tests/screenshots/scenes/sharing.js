import { TEST_LOGINS } from "@bideworth/dev-backend/seed/testLogins.js";

export async function capturePartnerView({
  captureScreen,
  logIn,
  pressButton,
  pressElement,
  waitForText,
}) {
  await logIn(TEST_LOGINS.member);
  await pressButton(/^Showing/);
  await waitForText("Sam Rivera");
  await captureScreen("showing");
  await pressElement("radio", /Sam Rivera/);
  await waitForText(/^50% share/);
  await captureScreen("partner-home");
}

export async function captureSharing({ captureScreen, logIn, openTab, pressButton, waitForText }) {
  await logIn(TEST_LOGINS.member);
  await openTab("More");
  await pressButton(/Partner sharing/);
  await waitForText("You share with");
  await captureScreen("overview");
  await pressButton(/3 accounts/);
  await waitForText("Travel card");
  await captureScreen("accounts");
  await pressButton("Back");
  await pressButton("Invite a partner");
  await captureScreen("invite");
}
