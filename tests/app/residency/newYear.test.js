import { TEST_DATE } from "@bideworth/backend/tests/support/testTime.js";
import { DAY_MS, getDayDifference } from "@bideworth/domain/calendar";
import { screen } from "@testing-library/react-native";
import { uploadStay } from "../../support/dayUploads";
import { openTab, pickCountry, pressButton } from "../../support/interactions";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();

beforeEach(async () => {
  await app.advanceTime(getDayDifference(TEST_DATE, "2027-01-08") * DAY_MS);
  const member = await app.backend.createMember();
  await uploadStay(member, { countryCode: "ES", firstDate: "2026-01-02", lastDate: "2026-02-10" });
  await uploadStay(member, { countryCode: "AE", firstDate: "2026-12-01", lastDate: "2027-01-05" });
  await uploadStay(member, { countryCode: "GR", firstDate: "2025-06-01", lastDate: "2026-01-01" });
  await app.launchAs(member);
  await openTab("Residency");
});

test("a card leads with the test's count when that leaves fewer days", async () => {
  expect(await screen.findByText("36 / 182")).toBeOnTheScreen();
});

test("a stay across New Year says how many of its days count this year", async () => {
  await pressButton(/United Arab Emirates/);
  expect(await screen.findByText(/5 days are in this year’s count/)).toBeOnTheScreen();
});

test("a year that has ended shows days to spare instead of days left", async () => {
  await pressButton("See 2026");
  expect(await screen.findByText("Ended with 143 days to spare")).toBeOnTheScreen();
});

test("a year in which a rolling test was met shows no days to spare", async () => {
  await pressButton("Previous year");
  expect(await screen.findByText("Your days met the Greek test")).toBeOnTheScreen();
});

test("last year shows its own uncounted days", async () => {
  await pressButton("Previous year");
  expect(await screen.findByText("293 days in 2026 aren’t counted")).toBeOnTheScreen();
});

test("a trip added from last year opens its calendar in that year", async () => {
  await pressButton("Previous year");
  await pressButton("Add a trip");
  await pickCountry("Italy");
  await pressButton("Continue");
  expect(await screen.findByRole("button", { name: "1 January 2026" })).toBeOnTheScreen();
});
