import { screen } from "@testing-library/react-native";
import { fillField, openTab } from "../support/interactions";
import { setUpTestApp } from "../support/testApp";

const app = setUpTestApp();

beforeEach(async () => {
  await app.launchApp();
  await openTab("Create Account");
  await fillField("E-mail", "alex@example.com");
  await fillField("Password", "abc");
});

test('the checklist shows length, upper case and digit unmet for "abc"', () => {
  expect(screen.getAllByRole("listitem").map((item) => item.props["aria-label"])).toEqual([
    "At least 10 characters: not met",
    "An upper-case letter: not met",
    "A lower-case letter: met",
    "A digit: not met",
  ]);
});

test('Create Account is disabled for "abc"', () => {
  expect(screen.getByRole("button", { name: "Create Account" })).toBeDisabled();
});
