import { screen } from "@testing-library/react-native";
import { uploadStay } from "../../support/dayUploads";
import { openTab, pickCountry, pressButton, setSwitch } from "../../support/interactions";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();

beforeEach(async () => {
  const member = await app.backend.createMember();
  await uploadStay(member, { countryCode: "ES", firstDate: "2026-10-01", lastDate: "2026-10-10" });
  await app.launchAs(member);
  await openTab("Residency");
});

async function pressButtons(names) {
  for (const name of names) await pressButton(name);
}

async function reviewBackToBackTrip() {
  await pressButton("Add a trip");
  await pickCountry("Italy");
  await pressButtons(["Continue", "2", "Continue", "5", "Continue", "Save and add the next trip"]);
  await pickCountry("Malta");
  await pressButtons(["Continue", "Continue", "8", "Continue"]);
}

test("the next trip starts on the last day of the one before", async () => {
  await reviewBackToBackTrip();
  expect(await screen.findByText("Mon 5 Oct 2026")).toBeOnTheScreen();
});

test("a direct journey between two trips adds no day in the country around them", async () => {
  await reviewBackToBackTrip();
  await setSwitch("I travelled direct", true);
  await pressButton("Save trip");
  // Spain keeps 1, 2, 8, 9 and 10 October.
  expect(await screen.findByRole("button", { name: /Spain/ })).toHaveTextContent(/left5 \/ 183/);
});

test("a stay's last day can be corrected", async () => {
  await pressButtons([/Spain/, /1 – 10 Oct/, "Change dates or country"]);
  await pressButtons(["Continue", "Continue", "6", "Continue", "Save trip"]);
  expect(await screen.findByText("October · 6 days")).toBeOnTheScreen();
});
