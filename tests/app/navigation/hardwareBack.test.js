import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { fillField, openTab, pressButton } from "../../support/interactions";
import { signUpToReview } from "../../support/signupSteps";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();
const backListeners = new Set();

jest.spyOn(BackHandler, "addEventListener").mockImplementation((eventName, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

/** Calls the listeners as Android does: newest first, until one returns true. */
function pressHardwareBack() {
  return act(async () => [...backListeners].reverse().some((listener) => listener()));
}

async function editProfileName() {
  await app.launchAs(await app.backend.createMember({ displayName: "Robin" }));
  await openTab("More");
  await pressButton(/^Robin/);
  await fillField("Your name", "Robin Hale");
}

test("the back button asks before it discards typed text", async () => {
  await editProfileName();
  await pressHardwareBack();
  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});

test("the back button closes a sheet that is open over a guarded form", async () => {
  await editProfileName();
  await pressButton("Back");
  await pressHardwareBack();
  expect(screen.queryByText("Leave without saving?")).toBeNull();
  expect(screen.getByDisplayValue("Robin Hale")).toBeOnTheScreen();
});

test("a guarded form under another screen ignores the back button", async () => {
  await editProfileName();
  await pressButton(/^E-mail/);
  await pressHardwareBack();
  expect(screen.queryByLabelText("New e-mail")).toBeNull();
});

test("the back button shows a flow's previous step", async () => {
  await signUpToReview(app);
  await pressHardwareBack();
  expect(screen.getByText("Planning to move?")).toBeOnTheScreen();
});
