import { randomUUID } from "node:crypto";
import { TEST_LOGINS } from "@bideworth/dev-backend/seed/testLogins.js";
import { listDates } from "@bideworth/domain/calendar";

async function uploadStay({ client }, countryCode, dates) {
  const dayWrites = dates.map((date) => ({ date, countryCodes: [countryCode], source: "manual" }));
  await client.post("/days").send({ uploadId: randomUUID(), dayWrites }).expect(204);
}

export async function captureStatuses({ server, captureScreen, logIn, openTab }) {
  const member = await server.createMember();
  await uploadStay(member, "PT", listDates("2025-10-20", "2026-04-30"));
  await uploadStay(member, "CY", listDates("2026-05-01", "2026-07-20"));
  await uploadStay(member, "CH", listDates("2026-07-21", "2026-10-12"));
  await member.client.put("/residency/limits/CY").send({ maxDays: 183, isTarget: true });
  await logIn(member);
  await openTab("Residency");
  await captureScreen("statuses");
}

export async function captureResidency({ page, captureScreen, logIn, openTab, pressButton }) {
  await logIn(TEST_LOGINS.member);
  await openTab("Residency");
  await captureScreen("overview");
  await page.getByText("Last 180 days").evaluate((element) => element.scrollIntoView());
  await captureScreen("overview-end");
  await pressButton(/^Schengen area/);
  await captureScreen("schengen");
  await pressButton("Back");
  await pressButton("Fix Days");
  await captureScreen("fix-days");
  await pressButton("Back");
  await pressButton("Residency settings");
  await page.getByText("Schengen 90/180").scrollIntoViewIfNeeded();
  await captureScreen("settings");
  await pressButton(/^Spain/);
  await captureScreen("limit");
  await pressButton("Back");
  await pressButton("Back");
  await pressButton(/^United States/);
  await captureScreen("country-us");
  await pressButton("Back");
  await pressButton(/^Spain/);
  await captureScreen("country");
  await pressButton("How Spain counts days");
  await captureScreen("explanation");
  await pressButton("Back");
  await pressButton("Day report");
  await captureScreen("report");
  await pressButton("Back");
  for (const buttonName of ["Add a trip", "Continue", /^13 /, "Continue", /^31 /, "Continue"])
    await pressButton(buttonName);
  await captureScreen("trip-review");
}

export async function captureUkTies({
  server,
  captureScreen,
  logIn,
  openTab,
  pressButton,
  pressElement,
}) {
  const member = await server.createMember({ answers: { taxResidence: "PT" } });
  await uploadStay(member, "GB", listDates("2026-09-20", "2026-10-12"));
  await logIn(member);
  await openTab("Residency");
  await captureScreen("uk-prompt");
  await pressButton("Check my UK ties");
  await captureScreen("uk-question");
  for (const answer of ["Yes", "No", "Yes", "No", "No"]) {
    await pressElement("radio", answer);
    await pressButton("Continue");
  }
  await captureScreen("uk-recorded-tie");
  await pressButton("Continue");
  await captureScreen("uk-review");
  await pressButton("Save ties");
  await pressButton(/^United Kingdom/);
  await captureScreen("country-uk");
}

export async function captureTrips({
  server,
  captureScreen,
  logIn,
  openTab,
  pickCountry,
  pressButton,
}) {
  const member = await server.createMember();
  await uploadStay(member, "VC", listDates("2025-12-20", "2026-10-10"));
  await logIn(member);
  await openTab("Residency");
  await pressButton("Add a trip");
  await pickCountry("Bosnia and Herzegovina");
  for (const buttonName of ["Continue", /^2 /, "Continue", /^5 /, "Continue", /^Save and add/])
    await pressButton(buttonName);
  await pickCountry("United Kingdom");
  await pressButton("Continue");
  await captureScreen("trip-first-day");
  for (const buttonName of ["Continue", /^8 /, "Continue"]) await pressButton(buttonName);
  await captureScreen("trip-stopover");
  for (const buttonName of ["Save trip", /Vincent/, /^20 Dec 2025/]) await pressButton(buttonName);
  await captureScreen("stay");
}
