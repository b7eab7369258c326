import { screen } from "@testing-library/react-native";
import { openTab, pressButton } from "../../support/interactions";
import { setUpTestApp } from "../../support/testApp";

const app = setUpTestApp();

test("without a transcriber, the mic says so in place of recording", async () => {
  await app.backend.callFunction(
    "@bideworth/backend/tests/support/assistantQuestions.js",
    "removeTranscriber",
  );
  await app.launchAs(await app.backend.createMember({ plan: "advanced" }));
  await openTab("Assistant");
  await pressButton("Record with your voice");
  expect(await screen.findByText(/^Spoken questions aren’t available/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Send recording" })).not.toBeOnTheScreen();
});
