import { screen } from "@testing-library/react-native";
import { openTab, pickCountry, pressButton } from "../support/interactions";
import { setUpTestApp } from "../support/testApp";

const app = setUpTestApp();

test("assigning each of three unassigned days clears the flag", async () => {
  await app.launchAs(await app.backend.createMember({ trackingStartDate: "2026-10-09" }));
  await openTab("Residency");
  await screen.findByText("3 days have no country");
  await pressButton("Fix Days");

  for (const dateText of ["Fri 9 October 2026", "Sat 10 October 2026", "Sun 11 October 2026"]) {
    await screen.findByText(dateText);
    await pressButton("Pick a country");
    await pickCountry("Italy");
  }
  await pressButton("Done");

  expect(screen.queryByText(/no country/)).not.toBeOnTheScreen();
  await openTab("Home");
  expect(await screen.findByText("All clear")).toBeOnTheScreen();
});
