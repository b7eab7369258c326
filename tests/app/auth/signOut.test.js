import { handleSessionEnd } from "@bideworth/mobile/src/sync/sessionLifecycle";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { fillField, openTab, pressButton } from "../../support/interactions";
import { createAdvisedMember } from "../../support/testAdvisor";
import { setUpTestApp } from "../../support/testApp";
import { emitFix, launchAtResidencySettings, switchTrackingOn } from "../../support/trackingSteps";

const app = setUpTestApp();

async function openSignOutSheet() {
  await openTab("More");
  await pressButton("Sign Out");
}

async function signOut() {
  await openSignOutSheet();
  await pressButton("Yes, sign out");
  await screen.findByRole("button", { name: "Log In" });
}

async function signOutOffline() {
  const member = await app.backend.createMember();
  await app.launchAs(member);
  await app.setOnline(false);
  await signOut();
  return member;
}

/** Leaves the phone offline and tracking, with cached screens, an unsent day and an unsent message. */
async function launchWithUnsentItems() {
  const { member, advisor } = await createAdvisedMember(app.backend);
  await advisor.sendText("Welcome");
  await launchAtResidencySettings(app, member);
  await switchTrackingOn(app);
  await pressButton("Back");
  await openTab(/^Advisor/);
  await screen.findByText("Welcome");
  await app.setOnline(false);
  await emitFix(app, "paris", "2026-10-12T18:00Z");
  await fillField("Write a message", "Hello");
  await pressButton("Send");
}

async function listNonDeviceKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => !key.startsWith("device:"));
}

async function readStorageText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function expectRevocation({ client }) {
  return waitFor(() => expect(client.get("/me")).rejects.toMatchObject({ status: 401 }));
}

test("Sign Out leaves no user data in storage", async () => {
  await app.launchAs(await app.backend.createMember());
  await signOut();
  await waitFor(async () => expect(await listNonDeviceKeys()).toEqual([]));
});

test("Sign Out warns of unsent items", async () => {
  await launchWithUnsentItems();
  await openSignOutSheet();
  expect(await screen.findByText(/changes haven’t been sent/)).toBeOnTheScreen();
});

test("Sign Out while offline erases queues, the thread and tracking, and keeps the logout key", async () => {
  await launchWithUnsentItems();
  await signOut();
  await emitFix(app, "madrid", "2026-10-12T22:00Z");
  await waitFor(async () =>
    expect(await listNonDeviceKeys()).toEqual(["fakeSecureStorage:pendingLogouts"]),
  );
});

test("Sign Out deletes a downloaded export", async () => {
  const { localFiles } = app.fakes.files;
  await app.launchAs(await app.backend.createMember());
  await openTab("More");
  await pressButton(/^Your data/);
  await pressButton("Export my data");
  await waitFor(() => expect(localFiles.size).toBe(1));
  await pressButton("Back");
  await signOut();
  await waitFor(() => expect(localFiles.size).toBe(0));
});

test("Sign Out revokes the token", async () => {
  const member = await app.backend.createMember();
  await app.launchAs(member);
  await signOut();
  await expectRevocation(member);
});

test("Sign Out while offline erases the token from the phone", async () => {
  const { token } = await signOutOffline();
  expect(await readStorageText()).not.toContain(token);
});

test("Sign Out while offline revokes the token on reconnect", async () => {
  const member = await signOutOffline();
  await app.relaunchApp();
  await app.setOnline(true);
  await expectRevocation(member);
});

describe("an expired session", () => {
  async function readStorageAfterExpiry() {
    await launchWithUnsentItems();
    await act(() => handleSessionEnd("session_expired"));
    return readStorageText();
  }

  test("erases the cached thread", async () => {
    expect(await readStorageAfterExpiry()).not.toContain("Welcome");
  });

  test("keeps an unsent message", async () => {
    expect(await readStorageAfterExpiry()).toContain("Hello");
  });
});
