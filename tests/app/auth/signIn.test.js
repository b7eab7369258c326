import { TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import { MINUTE_MS } from "@bideworth/domain/calendar";
import { screen } from "@testing-library/react-native";
import { fillField, pressButton } from "../../support/interactions";
import { readEmailedCode, startSignup } from "../../support/signupSteps";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();

async function logIn(password) {
  const { email } = await app.backend.createMember();
  await app.launchApp();
  await fillField("E-mail", email);
  await fillField("Password", password);
  await pressButton("Log In");
}

test("Log In opens Home", async () => {
  await logIn(TEST_PASSWORD);
  expect(await screen.findByText("Net worth")).toBeOnTheScreen();
});

test("a wrong password shows an error", async () => {
  await logIn("wrong");
  expect(await screen.findByRole("alert")).toHaveTextContent(
    "That e-mail and password don’t match.",
  );
});

test("typing again clears the error", async () => {
  await logIn("wrong");
  await screen.findByRole("alert");
  await fillField("Password", "wron");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("Code Entry survives a relaunch", async () => {
  await startSignup(app);
  await app.relaunchApp();
  expect(screen.getByText("Check your e-mail")).toBeOnTheScreen();
});

test("Change e-mail sends a working code to the new address", async () => {
  await startSignup(app);
  await pressButton("Change e-mail");
  await fillField("E-mail", "corrected@example.com");
  await pressButton("Send code");
  await screen.findByText(/sent to corrected@example.com/);
  await fillField("6-digit code", await readEmailedCode(app, "corrected@example.com"));
  expect(await screen.findByText("Where are you a citizen?")).toBeOnTheScreen();
});

test("the address can be changed once a lockout has ended", async () => {
  const code = await readEmailedCode(app, await startSignup(app));
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await fillField("6-digit code", code === "000000" ? "000001" : "000000");
    await screen.findByText(/Tries left|Too many wrong codes/);
  }
  await app.advanceTime(10 * MINUTE_MS);
  await pressButton("Change e-mail");
  await fillField("E-mail", "unlocked@example.com");
  await pressButton("Send code");
  await screen.findByText(/sent to unlocked@example.com/);
  expect(screen.getByLabelText("6-digit code")).toBeEnabled();
});

test("a revoked session returns to sign-in", async () => {
  const member = await app.backend.createMember();
  await app.launchAs(member);
  await member.client.post("/auth/logout");
  await app.relaunchApp();
  expect(await screen.findByRole("button", { name: "Log In" })).toBeOnTheScreen();
});

test("a sign-up whose confirmation response was lost leads to Log In", async () => {
  const code = await readEmailedCode(app, await startSignup(app));
  const { signupToken } = JSON.parse(await app.fakes.secureStorage.getItem("pendingSignup"));
  await app.backend.createClient().post("/auth/verify", { signupToken, code });
  await fillField("6-digit code", code);
  await screen.findByText("That sign-up has ended. Log in, or create your account again.");
  expect(screen.getByText("Forgot password?")).toBeOnTheScreen();
});
