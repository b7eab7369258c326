import { screen } from "@testing-library/react-native";
import { pressButton } from "../support/interactions";
import { signUpToReview } from "../support/signupSteps";
import { setUpTestApp } from "../support/testApp";

const app = setUpTestApp();

test("Home shows its empty state after onboarding", async () => {
  await signUpToReview(app);
  await pressButton("Finish");

  expect(await screen.findByRole("button", { name: "Connect your first bank" })).toBeOnTheScreen();
  expect(screen.getByText("£0.00")).toBeOnTheScreen();
  expect(screen.getByText("All clear")).toBeOnTheScreen();
});
