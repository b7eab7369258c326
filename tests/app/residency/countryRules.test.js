import { screen, waitFor } from "@testing-library/react-native";
import { uploadStay } from "../../support/dayUploads";
import { openTab, pressButton, pressElement, setSwitch } from "../../support/interactions";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();

const UK_STAY = { countryCode: "GB", firstDate: "2026-05-01", lastDate: "2026-05-14" };
const SPANISH_STAY = { countryCode: "ES", firstDate: "2026-01-01", lastDate: "2026-06-29" };

async function openResidency(...stays) {
  const member = await app.backend.createMember({ answers: { taxResidence: "AE" } });
  for (const stay of stays) await uploadStay(member, stay);
  await app.launchAs(member);
  await openTab("Residency");
}

async function pressButtons(names) {
  for (const name of names) await pressButton(name);
}

function reviewSpanishTrip() {
  return pressButtons([/Spain/, "Add a trip", "Continue", "20", "Continue", "28", "Continue"]);
}

test("14 UK nights warn, with no days left, until the ties are given", async () => {
  await openResidency(UK_STAY);
  expect(await screen.findByRole("button", { name: /United Kingdom/ })).toHaveTextContent(
    /Limit can be as low as 15 nights14 nights.*Near limit/,
  );
});

test("a country that warns is listed above one with more days", async () => {
  await openResidency({ ...SPANISH_STAY, lastDate: "2026-03-01" }, UK_STAY);
  const [firstCard] = await screen.findAllByRole("button", { name: /Spain|United Kingdom/ });
  expect(firstCard).toHaveTextContent(/United Kingdom/);
});

test("the UK ties answers set the nights left", async () => {
  await openResidency(UK_STAY);
  await pressButton("Check my UK ties");
  for (const answer of ["Yes", "Yes", "No", "No", "No"]) {
    await pressElement("radio", answer);
    await pressButton("Continue");
  }
  await pressButtons(["Continue", "Save ties"]);
  // The family tie and the recorded country tie allow 90 nights.
  expect(await screen.findByText("76 nights left under the UK test")).toBeOnTheScreen();
});

test("a target shows the nights that the country's test still needs", async () => {
  await openResidency({ ...UK_STAY, firstDate: "2026-03-01" });
  await pressButtons([/United Kingdom/, "Limit"]);
  await pressElement("radio", /I mean to be resident here/);
  await pressButtons(["Continue", "Continue", /^Save/]);
  expect(await screen.findByText("144 nights still needed under the UK test")).toBeOnTheScreen();
});

test("a trip's review says when to leave", async () => {
  await openResidency(SPANISH_STAY);
  await reviewSpanishTrip();
  expect(
    await screen.findByText(
      "This takes you over Spain’s limit on 23 October. Leave by 22 October.",
    ),
  ).toBeOnTheScreen();
});

test("a trip can be shortened to its last allowed day", async () => {
  await openResidency(SPANISH_STAY);
  await reviewSpanishTrip();
  await pressButtons(["End the trip on 22 October", "Save trip"]);
  expect(await screen.findByText("20 – 22 Oct")).toBeOnTheScreen();
});

test("the Schengen screen gives the longest stay from a chosen date", async () => {
  await openResidency({ countryCode: "FR", firstDate: "2026-08-01", lastDate: "2026-09-29" });
  await pressButtons([/Schengen area/, "20"]);
  expect(await screen.findByText("Up to 30 days from 20 Oct")).toBeOnTheScreen();
});

test("the Schengen card can be switched off", async () => {
  await openResidency(SPANISH_STAY);
  await screen.findByText("Schengen area");
  await pressButton("Residency settings");
  await setSwitch("Schengen 90/180", false);
  await pressButton("Back");
  await screen.findByText("3 days left");
  await waitFor(() => expect(screen.queryByText("Schengen area")).not.toBeOnTheScreen());
});

test("a country's explanation opens its source", async () => {
  await openResidency(UK_STAY);
  await pressButtons([/United Kingdom/, "How the UK counts days"]);
  await pressElement("link", /HMRC manual/);
  expect(app.fakes.browser.openedUrls).toEqual([expect.stringContaining("https://www.gov.uk/")]);
});

test("the day report reaches the share sheet", async () => {
  await openResidency(UK_STAY);
  await pressButtons([/United Kingdom/, "Day report", "Share CSV"]);
  await waitFor(() =>
    expect(app.fakes.files.sharedFiles).toMatchObject([
      { name: "Days in United Kingdom 2026-27.csv" },
    ]),
  );
});
