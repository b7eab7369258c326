import { TEST_LOGINS } from "@bideworth/dev-backend/seed/testLogins.js";
import { createFix } from "../../../domain/src/location/testPositions.js";

function callFake(page, adapterName, methodName, argument) {
  return page.evaluate(
    ([adapter, method, value]) => globalThis.bideworthFakes[adapter][method](value),
    [adapterName, methodName, argument],
  );
}

async function openResidency({ logIn, openTab }) {
  await logIn(TEST_LOGINS.member);
  await openTab("Residency");
}

export async function captureDeniedPermission(driver) {
  const { page, captureScreen, pressButton, waitForText } = driver;
  await openResidency(driver);
  await waitForText("Count days automatically");
  await captureScreen("offer");
  await callFake(page, "location", "configure", { promptAnswer: "denied" });
  await pressButton("Set up");
  await captureScreen("disclosure");
  await pressButton("Continue");
  await pressButton("Residency settings");
  await captureScreen("denied");
}

export async function capturePhotoImport(driver) {
  const { page, captureScreen, pressButton, pressElement, waitForText } = driver;
  await openResidency(driver);
  await pressButton("Residency settings");
  await pressButton(/^Import from Photos/);
  await pressElement("radio", /^6 years/);
  await captureScreen("photos-range");
  await callFake(page, "photoLibrary", "configure", { access: "denied" });
  await pressButton("Find my trips");
  await captureScreen("photos-denied");
  await callFake(page, "photoLibrary", "configure", { access: "limited", readDelayMs: 200 });
  await pressButton("Try again");
  await captureScreen("photos-progress");
  await pressElement("checkbox", /Brazil/);
  await captureScreen("photos-preview");
  await pressButton(/^Add \d+ days/);
  await waitForText("days added");
  await captureScreen("photos-done");
}

export async function captureTrackedDay(driver) {
  const { page, captureScreen, pressButton, pressElement, waitForText } = driver;
  await openResidency(driver);
  await pressButton("Set up");
  await pressButton("Continue");
  await pressButton(/^Spain/);
  await pressButton(/^12 October/);
  await pressButton("Add a country");
  await driver.pickCountry("Portugal");
  await pressButton(/^Exemption/);
  await captureScreen("exemptions");
  await pressElement("radio", /In transit/);
  await driver.fillField("Note", "TP1013 to Lisbon");
  await pressButton("Save");
  await pressButton(/^12 October/);
  await waitForText("History");
  await captureScreen("day");
  await page.getByText("Exemption set").scrollIntoViewIfNeeded();
  await captureScreen("day-history");
  await pressButton("Back");
  await pressButton("Back");
  await callFake(page, "location", "emitFixes", [createFix("paris", "2026-10-12T18:00Z")]);
  await waitForText("Were you also in France");
  await captureScreen("conflict");
}
