import { screen } from "@testing-library/react-native";
import { pressButton } from "../support/interactions";
import { setUpTestApp } from "../support/testApp";
import {
  launchAtResidencySettings,
  scanTestPhotos,
  waitForServerDays,
} from "../support/trackingSteps";

const app = setUpTestApp();

test("a photo from Italy fills an unrecorded day and leaves a manually edited day unchanged", async () => {
  const member = await app.backend.createMember();
  await member.client.put("/days/2026-05-02", { countryCodes: ["ES"] });
  await launchAtResidencySettings(app, member);

  await scanTestPhotos(app, [
    ["rome", "2026-05-01T12:00Z"],
    ["rome", "2026-05-02T12:00Z"],
  ]);
  await pressButton("Add 1 day");

  expect(await screen.findByText("1 day added")).toBeOnTheScreen();
  await waitForServerDays(member, ["2026-05-01 photo IT", "2026-05-02 manual ES"]);
});
