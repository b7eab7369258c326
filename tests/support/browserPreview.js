import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { startTestServer } from "@bideworth/backend/tests/support/testServer.js";
import { TEST_TIME } from "@bideworth/backend/tests/support/testTime.js";
import { seedDatabase } from "@bideworth/dev-backend/seed/seedDatabase.js";
import { TEST_PASSWORD } from "@bideworth/dev-backend/seed/testLogins.js";
import express from "express";
import { chromium } from "playwright-core";
import which from "which";

const EXPORT_DIRECTORY = fileURLToPath(new URL("../../dev/mobile/dist", import.meta.url));
const CHROMIUM_ARGUMENTS = [
  "--disable-gpu",
  "--disable-quic",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
];

/** Returns a page with the steps that journeys and screenshots share. */
function createDriver(page) {
  const pressElement = (role, name) => page.getByRole(role, { name, exact: true }).first().click();
  const fillField = (label, text) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
  const waitForText = (text) => page.getByText(text).filter({ visible: true }).first().waitFor();
  return {
    page,
    pressElement,
    fillField,
    waitForText,
    pressButton: (name) => pressElement("button", name),
    openTab: (name) => pressElement("tab", new RegExp(`^${name}`)),
    async pickCountry(name, role = "radio") {
      await fillField("Search countries", name);
      await pressElement(role, name);
    },
    async logIn({ email }) {
      await fillField("E-mail", email);
      await fillField("Password", TEST_PASSWORD);
      await pressElement("button", "Log In");
      await waitForText("Net worth");
    },
  };
}

/** Serves the exported dev entry against a seeded test server, in Chromium. Both clocks start at TEST_TIME. */
export async function startBrowserPreview(serverOptions) {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? (await which("chromium")),
    args: CHROMIUM_ARGUMENTS,
  });
  const server = await startTestServer(serverOptions);
  await seedDatabase(server.dependencies);
  const fileServer = express().use(express.static(EXPORT_DIRECTORY)).listen(0, "127.0.0.1");
  await once(fileServer, "listening");

  return {
    server,
    /** Opens a new install of the app. */
    async openApp() {
      const page = await browser.newPage({
        viewport: { width: 390, height: 844 },
        timezoneId: "UTC",
        reducedMotion: "reduce",
      });
      await page.context().addInitScript((apiUrl) => {
        globalThis.bideworthApiUrl = apiUrl;
      }, server.url);
      await page.clock.setSystemTime(TEST_TIME);
      await page.goto(`http://127.0.0.1:${fileServer.address().port}`);
      return createDriver(page);
    },
    async stop() {
      await browser.close();
      fileServer.close();
      await server.stop();
    },
  };
}
