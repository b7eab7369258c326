import { TEST_LOGINS } from "@bideworth/dev-backend/seed/testLogins.js";

export async function captureResidency({ captureScreen, logIn, openTab, pressButton }) {
  await logIn(TEST_LOGINS.member);
  await openTab("Residency");
  await captureScreen("overview");
  await pressButton("Fix Days");
  await captureScreen("fix-days");
  await pressButton("Back");
  await pressButton("Residency settings");
  await captureScreen("settings");
  await pressButton(/^Spain/);
  await captureScreen("limit");
  await pressButton("Back");
  await pressButton("Back");
  await pressButton(/^Spain/);
  await captureScreen("country");
  await pressButton(/^6 October/);
  await captureScreen("day");
  await pressButton("Back");
  for (const buttonName of ["Add a trip", "Continue", "8", "Continue", "16", "Continue"])
    await pressButton(buttonName);
  await captureScreen("trip-review");
}
