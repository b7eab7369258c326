import { screen } from "@testing-library/react-native";
import { uploadStay } from "../support/dayUploads";
import { fillField, openTab, pressButton } from "../support/interactions";
import { setUpTestApp } from "../support/testApp";

const app = setUpTestApp();

beforeEach(async () => {
  const member = await app.backend.createMember();
  await member.client.put("/residency/limits/ES", { maxDays: 300 });
  await uploadStay(member, { countryCode: "ES", firstDate: "2026-01-01", lastDate: "2026-06-14" });
  await app.launchAs(member);

  await openTab("Residency");
  await pressButton("Residency settings");
  await pressButton(/Spain/);
  await pressButton("Continue");
  await fillField("Days", "183");
  await pressButton("Continue");
  await pressButton("Save limit");
  await screen.findByText("183 days");
  await pressButton("Back");
});

test("165 of 183 days shows a warning badge on Residency", async () => {
  expect(await screen.findByRole("button", { name: /Spain/ })).toHaveTextContent(
    /165 \/ 183.*Near limit/,
  );
});

test("165 of 183 days is one Tax Checkup issue", async () => {
  await openTab("Home");
  expect(await screen.findByText("1 issue")).toBeOnTheScreen();
});
