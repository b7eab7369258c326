// Fails when a production bundle in mobile/dist is missing, or holds a module from dev/ or tests/.
import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";

const OUTPUT_DIRECTORY = new URL("../mobile/dist/", import.meta.url);
const DEV_SOURCE_PATTERN = /^[./]*(dev|tests)\/|react-native-web/;

async function readJsonFile(relativePath) {
  return JSON.parse(await readFile(new URL(relativePath, OUTPUT_DIRECTORY), "utf8"));
}

const { fileMetadata } = await readJsonFile("metadata.json");
for (const platform of ["ios", "android"]) {
  const { sources } = await readJsonFile(`${fileMetadata[platform].bundle}.map`);
  assert.ok(
    sources.includes("/mobile/src/App.js"),
    `The ${platform} source map has an unexpected path format`,
  );
  assert.deepEqual(
    sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
