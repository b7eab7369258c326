export async function captureSignup({
  server,
  captureScreen,
  fillField,
  openTab,
  pickCountry,
  pressButton,
  pressElement,
  waitForText,
}) {
  await captureScreen("log-in");
  await openTab("Create Account");
  await fillField("E-mail", "robin@example.com");
  await fillField("Password", "Abcdefgh");
  await captureScreen("create-account");
  await fillField("Password", "Correct7Horse");
  await pressButton("Create Account");
  await fillField("6-digit code", "482");
  await captureScreen("code-entry");
  await pressButton("Get help");
  await captureScreen("code-help");
  await pressButton("Done");
  await fillField(
    "6-digit code",
    /\d{6}/.exec(server.inbox.listEmails("robin@example.com")[0].text)[0],
  );

  await waitForText("Where are you a citizen?");
  await captureScreen("onboarding-citizenships");
  await pickCountry("United Kingdom", "checkbox");
  await pressButton("Continue");
  await pressElement("radio", "United Kingdom");
  await pressButton("Continue");
  await pressElement("checkbox", "Counting my days");
  await captureScreen("onboarding-topics");
  await pressButton("Continue");
  await pressElement("radio", "Yes");
  await captureScreen("onboarding-moving");
  await pressButton("Continue");
  await pickCountry("Spain");
  await pressButton("Continue");
  await pressButton(/^20 /);
  await captureScreen("onboarding-date");
  await pressButton("Continue");
  await captureScreen("onboarding-review");
  await pressButton("Finish");
  await waitForText("All clear");
  await captureScreen("empty-home");
}
