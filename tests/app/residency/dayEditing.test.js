import { screen } from "@testing-library/react-native";
import { uploadStay } from "../../support/dayUploads";
import { openTab, pickCountry, pressButton, setSwitch } from "../../support/interactions";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();

beforeEach(async () => {
  const member = await app.backend.createMember({ trackingStartDate: "2026-10-01" });
  await uploadStay(member, { countryCode: "ES", firstDate: "2026-10-01", lastDate: "2026-10-07" });
  await app.launchAs(member);
  await openTab("Residency");
});

test("a day added from the month grid joins the stay", async () => {
  await pressButton(/Spain/);
  await pressButton("8 October, No country");
  await pressButton("Add a country");
  await pickCountry("Spain");
  await pressButton("Save");
  expect(await screen.findByText("1 – 8 Oct")).toBeOnTheScreen();
});

test("removing a stay takes its days out of the count", async () => {
  await pressButton(/Spain/);
  await pressButton(/1 – 7 Oct/);
  await pressButton("Remove this stay");
  expect(await screen.findByText("October · 0 days")).toBeOnTheScreen();
});

test("Fix Days assigns the suggested country to a whole gap", async () => {
  await pressButton("Fix Days");
  await setSwitch("Same for the next 3 days", true);
  await pressButton(/Spain/);
  await pressButton("Done");
  expect(await screen.findByText("11 / 183")).toBeOnTheScreen();
});
