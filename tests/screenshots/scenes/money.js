import { TEST_LOGINS } from "@bideworth/dev-backend/seed/testLogins.js";

export async function captureMoney({ captureScreen, logIn, pressButton, pressElement }) {
  await logIn(TEST_LOGINS.member);
  await captureScreen("home");
  await pressButton(/Tax Checkup/);
  await captureScreen("tax-checkup");
  await pressButton("Back");
  await pressButton("See all accounts");
  await captureScreen("accounts");
  await pressButton("Connect a bank");
  await captureScreen("connect-bank");
  await pressButton(/Thames Bank/);
  await captureScreen("bank-link");
  await pressButton("Back");
  await pressButton("Add an account or debt by hand");
  await pressElement("radio", "Credit card");
  await captureScreen("manual-account");
}
