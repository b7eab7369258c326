import { createAuthSteps, generateTotpCode } from "@bideworth/backend/tests/support/authSteps.js";
import { TEST_LOGINS, TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";

export async function captureMore({
  page,
  captureScreen,
  fillField,
  logIn,
  openTab,
  pressButton,
  waitForText,
}) {
  await logIn(TEST_LOGINS.member);
  await openTab("More");
  await captureScreen("more");
  await page
    .getByRole("button", { name: "Sign Out" })
    .evaluate((button) => button.scrollIntoView());
  await captureScreen("more-end");
  await pressButton(/^Alex Morgan/);
  await waitForText("Tax residence");
  await captureScreen("profile");
  await pressButton("Edit Help wanted");
  await captureScreen("edit-answer");
  await pressButton("Back");
  await pressButton("Back");
  await pressButton("Your data");
  await captureScreen("your-data");
  await pressButton(/^Delete account/);
  await fillField("Password", TEST_PASSWORD);
  await captureScreen("delete-account");
}

export async function captureSecurity({
  server,
  captureScreen,
  fillField,
  logIn,
  openTab,
  pressButton,
  waitForText,
}) {
  const { email } = TEST_LOGINS.partner;
  await server.anonymousClient
    .post("/auth/login")
    .send({ email, password: TEST_PASSWORD, deviceName: "iPhone 17 Pro" });
  await logIn({ email });
  await openTab("More");
  await pressButton("Security");
  await pressButton("Signed-in devices");
  await waitForText("iPhone 17 Pro");
  await captureScreen("devices");
  await pressButton("Back");
  await pressButton("Change password");
  await captureScreen("change-password");
  await pressButton("Back");
  await pressButton(/^Change e-mail/);
  await fillField("New e-mail", "sam.rivera@example.com");
  await fillField("Password", TEST_PASSWORD);
  await captureScreen("change-email");
  await pressButton("Send code");
  await waitForText("Check your e-mail");
  await captureScreen("change-email-code");
}

export async function captureTwoStepSetup({
  page,
  server,
  captureScreen,
  fillField,
  logIn,
  openTab,
  pressButton,
  waitForText,
}) {
  await logIn(TEST_LOGINS.newcomer);
  await openTab("More");
  await pressButton("Turn on");
  await fillField("Password", TEST_PASSWORD);
  await captureScreen("two-step-password");
  await pressButton("Continue");
  const keyText = await page.getByText(/^([A-Z2-7]{4} ?){8}$/).textContent();
  await captureScreen("two-step-key");
  await pressButton("Continue");
  await captureScreen("two-step-code");
  await fillField(
    "6-digit code",
    generateTotpCode(server, { secret: keyText.replaceAll(" ", "") }),
  );
  await waitForText("Save these codes");
  await captureScreen("recovery-codes");
  await pressButton("I’ve saved them");
  await pressButton("Security");
  await captureScreen("settings");
  await pressButton(/^Recovery codes/);
  await captureScreen("renew-recovery-codes");
  await pressButton("Back");
  await page.getByRole("switch", { name: "Two-step sign-in" }).click();
  await captureScreen("disable-two-step");
}

export async function captureLock({
  page,
  captureScreen,
  logIn,
  openTab,
  pressButton,
  pressElement,
  waitForText,
}) {
  const setVisibility = (visibilityState) =>
    page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, visibilityState);

  await logIn(TEST_LOGINS.member);
  await openTab("More");
  await pressButton("Security");
  await pressElement("switch", "Face or fingerprint lock");
  await page.getByRole("switch", { checked: true }).click();
  await captureScreen("disable-lock");
  await page.evaluate(() => {
    globalThis.bideworthFakes.biometrics.isRecognized = false;
  });
  await setVisibility("hidden");
  await captureScreen("app-switcher");
  await page.clock.fastForward("01:00");
  await setVisibility("visible");
  await waitForText("Bideworth is locked");
  await captureScreen("lock");
  await pressButton("Use password");
  await captureScreen("lock-password");
}

export async function captureSignInSteps({
  server,
  captureScreen,
  fillField,
  pressButton,
  waitForText,
}) {
  const { createTwoStepMember, readLatestCode } = createAuthSteps(server);
  const { email } = await createTwoStepMember({ email: "robin@example.com" });
  await fillField("E-mail", email);
  await pressButton("Forgot password?");
  await fillField("New password", "Another7Horse");
  await captureScreen("reset-password");
  await pressButton("Send code");
  await waitForText("Check your e-mail");
  await captureScreen("reset-code");
  await fillField("6-digit code", readLatestCode(email));
  await waitForText("One more step");
  await captureScreen("two-step-prompt");
  await pressButton("Use a recovery code");
  await captureScreen("two-step-recovery");
}
