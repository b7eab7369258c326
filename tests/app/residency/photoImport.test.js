import { screen } from "@testing-library/react-native";
import { pressButton, pressElement } from "../../support/interactions";
import { setUpTestApp } from "../../support/testApp";
import {
  launchAtResidencySettings,
  scanTestPhotos,
  waitForServerDays,
} from "../../support/trackingSteps";

const app = setUpTestApp();
const ROME_PHOTO = ["rome", "2026-05-01T12:00Z"];
let member;

beforeEach(async () => {
  member = await app.backend.createMember();
  await launchAtResidencySettings(app, member);
});

test("an unticked trip is not imported", async () => {
  await scanTestPhotos(app, [ROME_PHOTO, ["tokyo", "2026-06-01T03:00Z"]]);
  await pressElement("checkbox", /Japan/);
  await pressButton("Add 1 day");
  await waitForServerDays(member, ["2026-05-01 photo IT"]);
});

test("an import can be undone after a restart", async () => {
  await scanTestPhotos(app, [ROME_PHOTO]);
  await pressButton("Add 1 day");
  await waitForServerDays(member, ["2026-05-01 photo IT"]);
  screen.unmount();
  await launchAtResidencySettings(app, member);
  await pressButton(/^Undo last import/);
  await pressButton("Remove imported days");
  await waitForServerDays(member, []);
});

test("a photo beyond the library's first page is found", async () => {
  await scanTestPhotos(app, [...Array(2000).fill(ROME_PHOTO), ["tokyo", "2026-06-01T03:00Z"]]);
  expect(await screen.findByText("We found 2 trips")).toBeOnTheScreen();
});

test("Cancel returns from the scan to the choice of range", async () => {
  app.fakes.photoLibrary.readPosition = () => new Promise(() => {});
  await scanTestPhotos(app, [ROME_PHOTO]);
  await pressButton("Cancel");
  expect(await screen.findByText("How far back?")).toBeOnTheScreen();
});

test("limited access is named beside the trips", async () => {
  await scanTestPhotos(app, [ROME_PHOTO], { access: "limited" });
  await screen.findByText("We found 1 trip");
  expect(screen.getByText("We can see only the photos you picked")).toBeOnTheScreen();
});

test("denied access is explained", async () => {
  await scanTestPhotos(app, [ROME_PHOTO], { access: "denied" });
  expect(await screen.findByText("Photo access is off")).toBeOnTheScreen();
});

test("a library without any location explains the permission", async () => {
  await scanTestPhotos(app, [[null, "2026-05-01T12:00Z"]]);
  expect(await screen.findByText(/hides a photo’s location unless/)).toBeOnTheScreen();
});
