import { screen, waitFor } from "@testing-library/react-native";
import { uploadStay } from "../../support/dayUploads";
import {
  fillField,
  openTab,
  pressButton,
  pressElement,
  setSwitch,
} from "../../support/interactions";
import { setUpTestApp } from "../../support/testApp";

const mockLoadLocationModule = jest.fn();
jest.mock("@bideworth/domain/location", () => mockLoadLocationModule());

const app = setUpTestApp();
const STAY = { countryCode: "ES", firstDate: "2026-10-01", lastDate: "2026-10-03" };
let member;

beforeEach(async () => {
  member = await app.backend.createMember();
  await uploadStay(member, { ...STAY, source: "location" });
  await app.launchAs(member);
  await openTab("Residency");
  await pressButton(/Spain/);
  await pressButton(/^2 October/);
});

test("the app reaches a day without loading the border and time-zone data", () => {
  expect(mockLoadLocationModule).not.toHaveBeenCalled();
});

test("a saved note is shown when the day is opened again", async () => {
  await fillField("Note", "Flight IB3166");
  await pressButton("Save");
  await pressButton(/^2 October/);
  expect(await screen.findByDisplayValue("Flight IB3166")).toBeOnTheScreen();
});

test("a note that cannot be saved offline stays in its field", async () => {
  await fillField("Note", "Flight IB3166");
  await app.setOnline(false);
  await pressButton("Save");
  await screen.findAllByText(/We can’t reach Bideworth/);
  expect(screen.getByDisplayValue("Flight IB3166")).toBeOnTheScreen();
});

test("an exemption can be repeated to the end of the stay", async () => {
  await pressButton(/^Exemption/);
  await pressElement("radio", /Unable to leave/);
  await setSwitch("Same for the next day of this stay", true);
  await pressButton("Save");
  await waitFor(async () => {
    const { dayRecords } = (await member.client.get("/residency")).data;
    expect(dayRecords.map((day) => day.exemption)).toEqual([null, "exceptional", "exceptional"]);
  });
});
