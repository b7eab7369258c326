import { randomUUID } from "node:crypto";
import { TEST_TIME } from "@bideworth/backend/tests/support/testTime.js";
import { createFakeClock } from "@bideworth/dev-backend/fakes/fakeClock.js";
import { createFakeAdapters } from "@bideworth/dev-mobile/fakes";
import App from "@bideworth/mobile/src/App";
import { registerApp } from "@bideworth/mobile/src/registerApp";
import { httpClient, setDeviceOnline } from "@bideworth/mobile/src/services/httpClient";
import { beginSession } from "@bideworth/mobile/src/sync/sessionLifecycle";
import { act, render, screen } from "@testing-library/react-native";
import { resetStores } from "./resettableZustand";
import { startTestBackend } from "./testBackend";

/**
 * Starts a real backend for the calling test file, and gives each test new fakes and both clocks
 * at TEST_TIME. `app.backend` and `app.fakes` are available inside tests.
 */
export function setUpTestApp() {
  const app = {
    /** Renders the app from storage alone, like a cold start. */
    async launchApp() {
      resetStores();
      render(<App />);
      await screen.findAllByRole("button");
    },
    async relaunchApp() {
      screen.unmount();
      await app.launchApp();
    },
    /** Opens Home, signed in as a member that `app.backend.createMember` returned. */
    async launchAs(member) {
      await beginSession(member.token);
      await app.launchApp();
      await screen.findByText("Net worth");
    },
    async advanceTime(durationMs) {
      app.fakes.clock.advanceTime(durationMs);
      await app.backend.setTime(app.fakes.clock.getNow().toISOString());
    },
    setOnline: (isOnline) => act(async () => app.fakes.network.setOnline(isOnline)),
  };

  beforeAll(async () => {
    app.backend = await startTestBackend();
    // With a cold cache, Jest blocks for longer than the request timeout while it transforms modules.
    httpClient.defaults.timeout = 0;
  });

  beforeEach(async () => {
    app.fakes = {
      ...createFakeAdapters(),
      clock: createFakeClock(TEST_TIME),
      ids: { createUuid: randomUUID },
    };
    registerApp({ apiUrl: app.backend.url, adapters: app.fakes });
    setDeviceOnline(true);
    await app.backend.setTime(TEST_TIME);
  });

  afterAll(() => app.backend.stop());

  return app;
}
