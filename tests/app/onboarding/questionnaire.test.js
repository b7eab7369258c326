import { screen } from "@testing-library/react-native";
import { fillField, pickCountry, pressButton, pressElement } from "../../support/interactions";
import { readEmailedCode, signUpToReview, startSignup } from "../../support/signupSteps";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();

async function openFirstQuestion() {
  const email = await startSignup(app);
  await fillField("6-digit code", await readEmailedCode(app, email));
  await screen.findByText("Where are you a citizen?");
}

test("citizenships that were found by search stay in view", async () => {
  await openFirstQuestion();
  await pickCountry("United Kingdom", "checkbox");
  await pickCountry("Spain", "checkbox");
  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
});

test("Back from the first question can sign out", async () => {
  await openFirstQuestion();
  await pressButton("Back");
  await pressButton("Yes, sign out");
  expect(await screen.findByRole("button", { name: "Log In" })).toBeOnTheScreen();
});

test("editing an answer returns to the review", async () => {
  await signUpToReview(app);
  await pressButton("Edit Tax residence");
  await pickCountry("Portugal");
  await pressButton("Continue");
  expect(screen.getByText("Does this look right?")).toBeOnTheScreen();
  expect(screen.getByText("Portugal")).toBeOnTheScreen();
});

test("Back from an Edit link returns to the review", async () => {
  await signUpToReview(app);
  await pressButton("Edit Citizenships");
  await pressButton("Back");
  expect(screen.getByText("Does this look right?")).toBeOnTheScreen();
});

test("a move date can be removed", async () => {
  await signUpToReview(app);
  await pressButton("Back");
  await pressElement("radio", "Yes");
  await pressButton("Continue");
  await pickCountry("Spain");
  await pressButton("Continue");
  await pressButton(/^20 /);
  await pressButton("Clear the date");
  await pressButton("Continue");
  expect(screen.getByText("No date yet")).toBeOnTheScreen();
});
