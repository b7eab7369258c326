import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { ERROR_STATUSES } from "@bideworth/domain/errors";
import { EN_TRANSLATIONS } from ".";

const SOURCE_DIRECTORY = path.join(__dirname, "../..");
const KEY_SUFFIX_PATTERN = /_(zero|one|other)$/;
// Matches "auth.email" and the start of `auth.modes.${mode}`.
const KEY_PREFIX_PATTERN = /["`](\w+\.[\w.]*)(?:"|\$\{)/g;

const sourceText = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith(".js") && !fileName.endsWith(".test.js"))
  .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"))
  .join("\n");
const localeKeys = listKeys(EN_TRANSLATIONS);

/** Returns the dotted path of every text or list in node, without its plural suffix. */
function listKeys(node, prefix = "") {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === "string" || Array.isArray(value)
      ? prefix + name.replace(KEY_SUFFIX_PATTERN, "")
      : listKeys(value, `${prefix}${name}.`),
  );
}

/** Returns the first group of each match of pattern in the app's source. */
function findInSource(pattern) {
  return [...sourceText.matchAll(pattern)].map((match) => match[1]);
}

test("every API error code has text", () => {
  expect(Object.keys(ERROR_STATUSES).filter((code) => !EN_TRANSLATIONS.errors[code])).toEqual([]);
});

test("every error code that the app throws has text", () => {
  const errorCodes = findInSource(/new AppError\(\s*"(\w+)"/g);
  expect(errorCodes.filter((code) => !EN_TRANSLATIONS.errors[code])).toEqual([]);
});

test("every literal key passed to t has text", () => {
  const literalKeys = findInSource(/\bt\(\s*"([\w.]+)"/g);
  expect(literalKeys.filter((key) => !localeKeys.includes(key))).toEqual([]);
});

test("the source names every text by its key or a prefix of it", () => {
  const prefixes = [...findInSource(KEY_PREFIX_PATTERN), ...findInSource(/textKey="(\w+)"/g)];
  const isNamed = (key) => prefixes.some((prefix) => key.startsWith(prefix));
  expect(localeKeys.filter((key) => !key.includes(".errors.") && !isNamed(key))).toEqual([]);
});
