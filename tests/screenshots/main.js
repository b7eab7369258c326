// Usage: npm run screenshots [-- area ...]. Each file in scenes/ exports async functions that walk
// through one area and call captureScreen(name). They share a database and run in name order.
// A WCAG violation that axe finds fails the run.
import { mkdir, readdir } from "node:fs/promises";
import path from "node:path";
import { startBrowserPreview } from "../support/browserPreview.js";
import { listAccessibilityViolations } from "./accessibility.js";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../screenshots");
const SETTLE_DELAY_MS = 200;

// The last variant is the page's default, so a scene continues as it started.
const VARIANTS = [
  { width: 390, height: 844, colorScheme: "dark", isAudited: true },
  { width: 320, height: 568, colorScheme: "dark" },
  { width: 320, height: 568, colorScheme: "light" },
  { width: 390, height: 844, colorScheme: "light", isAudited: true },
];

async function captureVariants(page, baseName) {
  for (const { width, height, colorScheme, isAudited } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const fileName = `${baseName}.${width}.${colorScheme}.png`;
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    if (!isAudited) continue;
    for (const violation of await listAccessibilityViolations(page))
      reportFailure(fileName, violation);
  }
}

function reportFailure(sourceName, message) {
  console.error(`${sourceName}: ${message}`);
  process.exitCode = 1;
}

async function captureArea(area) {
  const preview = await startBrowserPreview();
  for (const [sceneName, runScene] of Object.entries(await import(`./scenes/${area}.js`))) {
    const driver = await preview.openApp();
    const captureScreen = (name) => captureVariants(driver.page, `${area}-${name}`);
    driver.page.on("pageerror", (error) => reportFailure(sceneName, error.stack));
    try {
      await runScene({ ...driver, captureScreen, server: preview.server });
    } catch (error) {
      reportFailure(sceneName, error.stack);
      await captureScreen(`${sceneName}-failure`);
    }
    await driver.page.close();
  }
  await preview.stop();
}

const sceneFileNames = await readdir(path.join(import.meta.dirname, "scenes"));
const requestedAreas = process.argv.slice(2);
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const area of requestedAreas.length > 0
  ? requestedAreas
  : sceneFileNames.map((fileName) => path.parse(fileName).name)) {
  await captureArea(area);
}
console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
