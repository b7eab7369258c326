import { MINUTE_MS } from "@bideworth/domain/calendar";
import { screen } from "@testing-library/react-native";
import { fillField, pressButton } from "../support/interactions";
import { readEmailedCode, startSignup } from "../support/signupSteps";
import { setUpTestApp } from "../support/testApp";

const app = setUpTestApp();
let email;

beforeEach(async () => {
  email = await startSignup(app);
  const wrongCode = (await readEmailedCode(app, email)) === "000000" ? "000001" : "000000";
  for (const expectedMessage of [/left: 4/, /left: 3/, /left: 2/, /left: 1/, /Too many/]) {
    await fillField("6-digit code", wrongCode);
    await screen.findByText(expectedMessage);
  }
});

test("five wrong codes lock entry with a 10-minute notice", () => {
  expect(screen.getByText("Too many wrong codes. Try again in 10 minutes.")).toBeOnTheScreen();
  expect(screen.getByLabelText("6-digit code")).toBeDisabled();
});

test("Resend sends a working code after the lockout", async () => {
  await app.advanceTime(10 * MINUTE_MS);
  await pressButton("Resend code");
  await screen.findByText("We sent a new code.");
  await fillField("6-digit code", await readEmailedCode(app, email));
  expect(await screen.findByText("Where are you a citizen?")).toBeOnTheScreen();
});
