import { screen, waitFor } from "@testing-library/react-native";
import { uploadStay } from "../../support/dayUploads";
import { openTab, pickCountry, pressButton } from "../../support/interactions";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();
let member;

beforeEach(async () => {
  member = await app.backend.createMember();
  await uploadStay(member, { countryCode: "ES", firstDate: "2026-03-01", lastDate: "2026-03-10" });
  await app.launchAs(member);
  await openTab("Residency");
  await screen.findByText("10 / 183");
  await app.setOnline(false);
});

async function addTripToMalta() {
  await pressButton("Add a trip");
  await pickCountry("Malta");
  for (const buttonName of ["Continue", "2", "Continue", "5", "Continue", "Save trip"])
    await pressButton(buttonName);
  await screen.findByText("Trip saved: 2 – 5 Oct.");
}

test("Home opens from cache after an offline relaunch", async () => {
  await app.relaunchApp();
  expect(screen.getByText(/^Offline — last updated/)).toBeOnTheScreen();
  expect(screen.getByText("£0.00")).toBeOnTheScreen();
});

test("a trip added offline is still shown after a relaunch", async () => {
  await addTripToMalta();
  await app.relaunchApp();
  await openTab("Residency");
  expect(await screen.findByText("4 / 183")).toBeOnTheScreen();
});

test("a trip added offline is uploaded on reconnect", async () => {
  await addTripToMalta();
  await app.setOnline(true);
  await waitFor(async () =>
    expect((await member.client.get("/residency")).data.dayRecords).toHaveLength(14),
  );
});
