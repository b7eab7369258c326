import { randomUUID } from "node:crypto";
import { inspect } from "node:util";
import { DAY_MS } from "@bideworth/domain/calendar";
import { httpClient } from "@bideworth/mobile/src/services/httpClient";
import { useDayQueueStore } from "@bideworth/mobile/src/sync/dayQueue";
import { handleSessionEnd, signOut } from "@bideworth/mobile/src/sync/sessionLifecycle";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { openTab, pressButton, setSwitch } from "../../support/interactions";
import { resetStores } from "../../support/resettableZustand";
import { setUpTestApp } from "../../support/testApp";
import {
  emitFix,
  launchAtResidencySettings,
  POSITIONS,
  scanTestPhotos,
  switchTrackingOn,
  waitForServerDays,
} from "../../support/trackingSteps";

const app = setUpTestApp();
const FIRST_DAY = "2026-10-12 location ES";
let member;

async function startTracking(promptAnswer) {
  await switchTrackingOn(app, promptAnswer);
  await waitForServerDays(member, [FIRST_DAY]);
}

/** Leaves only storage and the defined tasks, as after a launch in the background. */
function closeApp() {
  screen.unmount();
  resetStores();
}

beforeEach(async () => {
  member = await app.backend.createMember();
  await launchAtResidencySettings(app, member);
});

describe("recording", () => {
  test("settings show the last recorded day", async () => {
    await startTracking();
    expect(await screen.findByText("Last recorded day: 12 Oct")).toBeOnTheScreen();
  });

  test("movement is recorded while the app is closed", async () => {
    await startTracking();
    closeApp();
    await emitFix(app, "paris", "2026-10-12T18:00Z");
    await waitForServerDays(member, ["2026-10-12 location ES,FR"]);
  });

  test("the periodic task records a phone at rest", async () => {
    await startTracking();
    closeApp();
    await app.advanceTime(DAY_MS);
    await app.fakes.location.runPeriodicTask();
    await waitForServerDays(member, [FIRST_DAY, "2026-10-13 location ES"]);
  });

  test("opening the app records the day without background access", async () => {
    await startTracking("while_using");
    await app.advanceTime(DAY_MS);
    await app.relaunchApp();
    await waitForServerDays(member, [FIRST_DAY, "2026-10-13 location ES"]);
  });

  test("a day recorded offline is uploaded after a restart and a reconnect", async () => {
    await startTracking();
    await app.setOnline(false);
    await emitFix(app, "paris", "2026-10-12T18:00Z");
    await app.relaunchApp();
    await app.setOnline(true);
    await waitForServerDays(member, ["2026-10-12 location ES,FR"]);
  });

  test("ten border crossings offline leave two uploads in the queue", async () => {
    await startTracking();
    await app.setOnline(false);
    for (let minute = 10; minute < 20; minute += 1) {
      await emitFix(app, minute % 2 === 0 ? "hendaye" : "irun", `2026-10-12T18:${minute}Z`);
    }
    expect(useDayQueueStore.getState().items).toHaveLength(2);
  });

  test("a country seen on a manual day is added when the user agrees", async () => {
    await member.client.put("/days/2026-10-12", { countryCodes: ["FR"] });
    await switchTrackingOn(app);
    await pressButton("Back");
    await screen.findByText("Were you also in Spain on 12 Oct?");
    await pressButton("Yes, add it");
    await waitForServerDays(member, ["2026-10-12 manual ES,FR"]);
  });

  test("a return seen on a manual day is added when the user agrees", async () => {
    await member.client.put("/days/2026-10-12", { countryCodes: ["ES", "FR"] });
    await switchTrackingOn(app);
    await emitFix(app, "irun", "2026-10-12T17:00Z");
    await emitFix(app, "hendaye", "2026-10-12T18:00Z");
    await emitFix(app, "irun", "2026-10-12T19:00Z");
    await pressButton("Back");
    await screen.findByText("Did you go back to Spain on 12 Oct?");
    await pressButton("Yes, add it");
    await waitForServerDays(member, ["2026-10-12 manual ES,FR,ES"]);
  });

  test("no coordinate of a fix or a photo reaches a request, a log or storage", async () => {
    const requests = [];
    httpClient.interceptors.request.use((config) => {
      requests.push([config.url, config.params, config.headers, config.data]);
      return config;
    });
    const spies = [
      AsyncStorage.multiSet,
      jest.spyOn(app.fakes.secureStorage, "setItem"),
      ...["debug", "log", "info", "warn", "error"].map((level) => jest.spyOn(console, level)),
    ];

    await startTracking();
    await emitFix(app, "paris", "2026-10-12T18:00Z");
    await scanTestPhotos(app, [["rome", "2026-05-01T12:00Z"]]);
    await pressButton("Add 1 day");
    await waitForServerDays(member, ["2026-05-01 photo IT", "2026-10-12 location ES,FR"]);

    const output = inspect([requests, spies.map((spy) => spy.mock.calls)], {
      depth: null,
      maxArrayLength: null,
      maxStringLength: null,
    });
    const coordinatePrefixes = [POSITIONS.madrid, POSITIONS.paris, POSITIONS.rome]
      .flatMap(Object.values)
      .map((degrees) => degrees.toFixed(4).slice(0, -2));
    const forbiddenTexts = ["latitude", "longitude", ...coordinatePrefixes];
    expect(output).toMatch(/'\/days'[^]*user:tracking/);
    expect(forbiddenTexts.filter((text) => output.includes(text))).toEqual([]);
  });
});

describe("permission", () => {
  test("a refusal leaves the switch off beside a link to Settings", async () => {
    await switchTrackingOn(app, "denied");
    await screen.findByRole("button", { name: "Open Settings" });
    expect(screen.getByRole("switch", { name: "Background tracking" })).not.toBeChecked();
  });

  test("granting it in Settings after a refusal starts tracking", async () => {
    await switchTrackingOn(app, "denied");
    app.fakes.location.configure({ permission: "always" });
    await app.relaunchApp();
    await waitForServerDays(member, [FIRST_DAY]);
  });

  test.each([
    [{ permission: "while_using" }, "Days may be missed"],
    [{ permission: "denied" }, "Location access is off"],
    [{ permission: "undetermined" }, "Location access has run out"],
    [{ isServiceEnabled: false }, "Location is off on this phone"],
  ])("a change to %j is reported on Residency", async (locationState, expectedText) => {
    await startTracking();
    app.fakes.location.configure(locationState);
    await app.relaunchApp();
    await openTab("Residency");
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe("stopping", () => {
  beforeEach(() => startTracking());

  test("switching off works offline", async () => {
    await app.setOnline(false);
    await setSwitch("Background tracking", false);
    expect(app.fakes.location.isUpdating()).toBe(false);
  });

  test("signing out stops background updates", async () => {
    await act(signOut);
    expect(app.fakes.location.isUpdating()).toBe(false);
  });

  test("the phone stops at its next upload once another has taken over", async () => {
    await member.client.put(`/tracking/devices/${randomUUID()}`);
    await emitFix(app, "paris", "2026-10-12T18:00Z");
    await screen.findByText("Another phone now counts your days");
    expect(app.fakes.location.isUpdating()).toBe(false);
  });

  test("an expired session keeps recording for the same user's next sign-in", async () => {
    await act(() => handleSessionEnd("session_expired"));
    closeApp();
    await emitFix(app, "paris", "2026-10-12T18:00Z");
    await app.launchAs(member);
    await waitForServerDays(member, ["2026-10-12 location ES,FR"]);
  });
});
