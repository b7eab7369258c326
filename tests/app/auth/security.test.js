import { TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { MINUTE_MS } from "@bideworth/domain/calendar";
import { screen, waitFor } from "@testing-library/react-native";
import { fillField, openTab, pressButton, setSwitch } from "../../support/interactions";
import { readEmailedCode } from "../../support/signupSteps";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();
const NEW_PASSWORD = "Another7Horse";
const RECOVERY_CODE_PATTERN = /^\w{5}-\w{5}$/;
let member;

beforeEach(async () => {
  member = await app.backend.createMember();
});

function generateTotpCode(secret) {
  return app.backend.callFunction(
    "@bideworth/backend/tests/support/authSteps.js",
    "generateTotpCode",
    { secret },
  );
}

async function enableTwoStep() {
  const { secret } = (await member.client.post("/me/two-step", { password: TEST_PASSWORD })).data;
  const { data } = await member.client.post("/me/two-step/verify", {
    code: await generateTotpCode(secret),
  });
  await app.advanceTime(MINUTE_MS);
  return { secret, recoveryCodes: data.recoveryCodes };
}

function requestLogin(changes) {
  return member.client.post("/auth/login", {
    email: member.email,
    password: TEST_PASSWORD,
    ...changes,
  });
}

async function submitPassword() {
  await app.launchApp();
  await fillField("E-mail", member.email);
  await fillField("Password", TEST_PASSWORD);
  await pressButton("Log In");
}

async function openFromMore(...buttonNames) {
  await app.launchAs(member);
  await openTab("More");
  for (const name of buttonNames) await pressButton(name);
}

async function startTwoStepSetup() {
  await openFromMore("Turn on");
  await fillField("Password", TEST_PASSWORD);
  await pressButton("Continue");
}

test("enrolling with the copied key removes the reminder from More", async () => {
  await startTwoStepSetup();
  await pressButton("Copy key");
  await pressButton("Continue");
  await fillField("6-digit code", await generateTotpCode(app.fakes.clipboard.text));
  await pressButton("I’ve saved them");
  await screen.findByText("Your people and files");
  expect(screen.queryByText("Two-step sign-in is off")).toBeNull();
});

test("Open in authenticator opens the key URI", async () => {
  await startTwoStepSetup();
  await pressButton("Open in authenticator");
  expect(app.fakes.browser.openedUrls).toEqual([expect.stringMatching(/^otpauth:\/\/totp\//)]);
});

test("an authenticator code completes Log In", async () => {
  const { secret } = await enableTwoStep();
  await submitPassword();
  await fillField("6-digit code", await generateTotpCode(secret));
  expect(await screen.findByText("Net worth")).toBeOnTheScreen();
});

test("a recovery code completes Log In", async () => {
  const { recoveryCodes } = await enableTwoStep();
  await submitPassword();
  await pressButton("Use a recovery code");
  await fillField("Recovery code", recoveryCodes[0]);
  await pressButton("Continue");
  expect(await screen.findByText("Net worth")).toBeOnTheScreen();
});

test("making new recovery codes shows ten", async () => {
  await enableTwoStep();
  await openFromMore("Security", /^Recovery codes/);
  await fillField("Password", TEST_PASSWORD);
  await pressButton("Make new codes");
  expect(await screen.findAllByText(RECOVERY_CODE_PATTERN)).toHaveLength(10);
});

test("the password turns two-step off", async () => {
  await enableTwoStep();
  await openFromMore("Security");
  await setSwitch("Two-step sign-in", false);
  await fillField("Password", TEST_PASSWORD);
  await pressButton("Turn off");
  expect(await screen.findByRole("switch", { name: "Two-step sign-in" })).not.toBeChecked();
});

test("Forgot password signs in with the e-mailed code", async () => {
  await app.launchApp();
  await fillField("E-mail", member.email);
  await pressButton("Forgot password?");
  await fillField("New password", NEW_PASSWORD);
  await pressButton("Send code");
  await screen.findByText("Check your e-mail");
  await fillField("6-digit code", await readEmailedCode(app, member.email));
  expect(await screen.findByText("Net worth")).toBeOnTheScreen();
});

test("Change password saves the new password", async () => {
  await openFromMore("Security", "Change password");
  await fillField("Current password", TEST_PASSWORD);
  await fillField("New password", NEW_PASSWORD);
  await pressButton("Save new password");
  await screen.findByText("Your password is changed.");
  expect((await requestLogin({ password: NEW_PASSWORD })).status).toBe(200);
});

test("Change e-mail shows the new address once it is confirmed", async () => {
  await openFromMore("Security", /^Change e-mail/);
  await fillField("New e-mail", " Moved@Example.com");
  await fillField("Password", TEST_PASSWORD);
  await pressButton("Send code");
  await screen.findByText("Check your e-mail");
  await fillField("6-digit code", await readEmailedCode(app, "moved@example.com"));
  expect(await screen.findByText("moved@example.com")).toBeOnTheScreen();
});

test("signing out a device removes it from the list", async () => {
  await requestLogin({ deviceName: "Pixel 9" });
  await openFromMore("Security", "Signed-in devices", "Sign out Pixel 9", "Yes, sign out");
  await waitFor(() => expect(screen.queryByText("Pixel 9")).not.toBeOnTheScreen());
});
