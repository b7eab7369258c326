import { createFix, POSITIONS } from "../../domain/src/location/testPositions";
import { act, screen, waitFor } from "@testing-library/react-native";
import { openTab, pressButton, setSwitch } from "./interactions";

export { createFix, POSITIONS };

export async function launchAtResidencySettings(app, member) {
  await app.launchAs(member);
  await openTab("Residency");
  await pressButton("Residency settings");
}

/** Switches tracking on from Residency settings, with the phone in Madrid. */
export async function switchTrackingOn({ fakes }, promptAnswer = "always") {
  fakes.location.configure({
    promptAnswer,
    createFix: () => createFix("madrid", fakes.clock.getNow().toISOString()),
  });
  await setSwitch("Background tracking", true);
  await pressButton("Continue");
  await screen.findByRole("switch", { name: "Background tracking" });
}

export function emitFix({ fakes }, city, time) {
  return act(() => fakes.location.emitFixes([createFix(city, time)]));
}

/** Scans from Residency settings a library of `[city, time]` photos. A null city has no GPS. */
export async function scanTestPhotos({ fakes }, photos, libraryState = {}) {
  fakes.photoLibrary.configure({
    photos: photos.map(([city, time]) => ({
      position: POSITIONS[city],
      timestampMs: Date.parse(time),
    })),
    ...libraryState,
  });
  await pressButton(/^Import from Photos/);
  await pressButton("Find my trips");
}

/** Waits until the server holds exactly the expected records, each as "date source ES,FR". */
export function waitForServerDays(member, expectedDays) {
  return waitFor(async () => {
    const { dayRecords } = (await member.client.get("/residency")).data;
    const days = dayRecords.map((day) => `${day.date} ${day.source} ${day.countryCodes}`);
    expect(days).toEqual(expectedDays);
  });
}
