import { TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { screen, waitFor } from "@testing-library/react-native";
import { fillField, openTab, pickCountry, pressButton } from "../../support/interactions";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();

beforeEach(async () => {
  await app.launchAs(await app.backend.createMember());
  await openTab("More");
});

test("a saved name shows on More", async () => {
  await pressButton(/^Your account/);
  await fillField("Your name", " Robin Hale ");
  await pressButton("Save");
  await screen.findByText("Your name is saved.");
  await pressButton("Back");
  expect(await screen.findByText("Robin Hale")).toBeOnTheScreen();
});

test("an edited answer shows on Profile", async () => {
  await pressButton(/^Your account/);
  await pressButton("Edit Tax residence");
  await pickCountry("Portugal");
  await pressButton("Save");
  await screen.findByText("Profile");
  expect(await screen.findByText("Portugal")).toBeOnTheScreen();
});

test("Export my data opens the share sheet with a dated ZIP", async () => {
  await pressButton("Your data");
  await pressButton("Export my data");
  await waitFor(() => expect(app.fakes.files.sharedFiles).toHaveLength(1));
  expect(app.fakes.files.sharedFiles[0].name).toBe("bideworth-2026-10-12.zip");
});

test("Delete account returns to Welcome", async () => {
  await pressButton("Your data");
  await pressButton(/^Delete account/);
  await fillField("Password", TEST_PASSWORD);
  await pressButton("Delete my account");
  await pressButton("Yes, delete everything");
  await screen.findByText("Your account is deleted.");
  expect(screen.getByRole("button", { name: "Log In" })).toBeOnTheScreen();
});
