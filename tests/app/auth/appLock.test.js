import { TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { SECOND_MS } from "@bideworth/domain/calendar";
import { screen, waitFor, within } from "@testing-library/react-native";
import { changeAppState } from "../../support/appState";
import { fillField, openTab, pressButton, setSwitch } from "../../support/interactions";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();
const LOCK_SWITCH = "Face or fingerprint lock";
const LOCK_TITLE = "Bideworth is locked";

async function openSecurity() {
  await app.launchAs(await app.backend.createMember());
  await openTab("More");
  await pressButton("Security");
}

/** Turns the lock on. Later prompts fail, so that the lock screen stays. */
async function enableLock() {
  await openSecurity();
  await setSwitch(LOCK_SWITCH, true);
  await screen.findByRole("switch", { name: LOCK_SWITCH, checked: true });
  app.fakes.biometrics.isRecognized = false;
}

async function leaveAppFor(durationSeconds) {
  await changeAppState("background");
  await app.advanceTime(durationSeconds * SECOND_MS);
  await changeAppState("active");
}

async function unlockWithPassword(password) {
  await pressButton("Use password");
  await fillField("Password", password);
  await pressButton("Unlock");
}

test("the lock stays off on a phone with no face or fingerprint", async () => {
  app.fakes.biometrics.isEnrolled = false;
  await openSecurity();
  await setSwitch(LOCK_SWITCH, true);
  expect(await screen.findByText(/^Set up face or fingerprint unlock/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: LOCK_SWITCH })).not.toBeChecked();
});

test("a cold start is locked, with Home hidden from screen readers", async () => {
  await enableLock();
  await app.relaunchApp();
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText("Net worth")).toBeNull();
});

test("the lock screen is drawn in the window, above any open Modal", async () => {
  await enableLock();
  await leaveAppFor(60);
  const overlay = screen.UNSAFE_getByType("RNSFullWindowOverlay");
  expect(within(overlay).getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test("59 seconds in the background do not lock", async () => {
  await enableLock();
  await leaveAppFor(59);
  expect(screen.getByText("Signed-in devices")).toBeOnTheScreen();
});

test("the app-switcher image is covered", async () => {
  await enableLock();
  await changeAppState("inactive");
  expect(screen.queryByText("Signed-in devices")).toBeNull();
  expect(app.fakes.device.isAppSwitcherProtected).toBe(true);
});

test("a cancelled prompt does not open again by itself", async () => {
  await enableLock();
  app.fakes.biometrics.promptCount = 0;
  await leaveAppFor(60);
  await changeAppState("inactive");
  await changeAppState("active");
  expect(app.fakes.biometrics.promptCount).toBe(1);
});

test("a half-typed form survives the lock", async () => {
  await enableLock();
  await pressButton(/^Change e-mail/);
  await fillField("New e-mail", "half@exa");
  await leaveAppFor(60);
  app.fakes.biometrics.isRecognized = true;
  await pressButton("Unlock");
  expect(await screen.findByLabelText("New e-mail")).toHaveDisplayValue("half@exa");
});

test("the password unlocks", async () => {
  await enableLock();
  await leaveAppFor(60);
  await unlockWithPassword(TEST_PASSWORD);
  expect(await screen.findByText("Signed-in devices")).toBeOnTheScreen();
});

test("a wrong password does not unlock", async () => {
  await enableLock();
  await leaveAppFor(60);
  await unlockWithPassword("wrong");
  expect(await screen.findByRole("alert")).toHaveTextContent("That password isn’t right.");
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test("Sign Out on the lock screen returns to Welcome", async () => {
  await enableLock();
  await app.relaunchApp();
  await pressButton("Sign Out");
  await pressButton("Yes, sign out");
  expect(await screen.findByRole("button", { name: "Log In" })).toBeOnTheScreen();
});

test("the password turns the lock off", async () => {
  await enableLock();
  await setSwitch(LOCK_SWITCH, false);
  await fillField("Password", TEST_PASSWORD);
  await pressButton("Turn off");
  await waitFor(() => expect(app.fakes.device.isAppSwitcherProtected).toBe(false));
  await app.relaunchApp();
  expect(await screen.findByText("Net worth")).toBeOnTheScreen();
});
