import { ERROR_STATUSES } from "@bideworth/domain/errors";
import { EN_TRANSLATIONS } from ".";

test("every API error code has text", () => {
  expect(Object.keys(ERROR_STATUSES).filter((code) => !EN_TRANSLATIONS.errors[code])).toEqual([]);
});
