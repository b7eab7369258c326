import assert from "node:assert/strict";
import { test } from "node:test";
import { addMilliseconds, DAY_MS } from "../calendar/index.js";
import { describeConnection } from "../money/index.js";
import { listCheckupAlerts, listReconnectAlerts } from "./stateAlerts.js";

const NOW = new Date("2026-10-12T10:00:00Z");

function listConnectionAlerts(status, remainingMs) {
  const consentExpiresAt = addMilliseconds(NOW, remainingMs);
  return listReconnectAlerts([describeConnection({ id: "1", status, consentExpiresAt }, NOW)]);
}

test("a consent with more than 7 days left raises no alert", () => {
  assert.deepEqual(listConnectionAlerts("active", 7 * DAY_MS + 1), []);
});

test("a consent with 7 days left raises the early reminder", () => {
  assert.equal(listConnectionAlerts("active", 7 * DAY_MS)[0].textKey, "reconnect_soon");
});

test("a failed link raises no alert", () => {
  assert.deepEqual(listConnectionAlerts("failed", 0), []);
});

test("a renewed consent has a new dedupe key", () => {
  const [first] = listConnectionAlerts("needs_reconnect", -90 * DAY_MS);
  const [second] = listConnectionAlerts("needs_reconnect", 0);
  assert.notEqual(first.dedupeKey, second.dedupeKey);
});

test("checkup issues raise one alert, and unassigned days another", () => {
  const issues = [{ type: "task" }, { type: "reconnect" }, { type: "unassigned_days" }];
  assert.deepEqual(
    listCheckupAlerts(issues).map(({ textKey }) => textKey),
    ["checkup", "unassigned_days"],
  );
});
