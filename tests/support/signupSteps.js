import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { fillField, openTab, pickCountry, pressButton, pressElement } from "./interactions";

/** Creates an account from a new install, up to Code Entry. Returns its address. */
export async function startSignup(app) {
  const email = `${randomUUID()}@example.com`;
  await app.launchApp();
  await openTab("Create Account");
  await fillField("E-mail", email);
  await fillField("Password", "Correct7Horse");
  await pressButton("Create Account");
  await screen.findByText("Check your e-mail");
  return email;
}

export async function readEmailedCode(app, email) {
  const [latestEmail] = await app.backend.listEmails(email);
  return /\b\d{6}\b/.exec(latestEmail.text)[0];
}

/** Signs up and answers every onboarding question as a UK resident, up to the review. */
export async function signUpToReview(app) {
  const email = await startSignup(app);
  await fillField("6-digit code", await readEmailedCode(app, email));
  await pickCountry("United Kingdom", "checkbox");
  await pressButton("Continue");
  await pickCountry("United Kingdom");
  await pressButton("Continue");
  await pressElement("checkbox", "Counting my days");
  await pressButton("Continue");
  await pressElement("radio", "No");
  await pressButton("Continue");
}
