import assert from "node:assert/strict";
import { test } from "node:test";
import { createStayRecords } from "../residency/testRecords.js";
import { buildTaxCheckup, listResidencyIssues } from "./taxCheckup.js";

function countResidencyIssues(residency) {
  return buildTaxCheckup(listResidencyIssues({ dayRecords: [], limits: [], ...residency }))
    .issueCount;
}

test("the Tax Checkup is clear on the day that tracking starts", () => {
  assert.equal(countResidencyIssues({ trackingStartDate: "2026-10-12", today: "2026-10-12" }), 0);
});

test("the Tax Checkup counts each unassigned day of this year only", () => {
  assert.equal(countResidencyIssues({ trackingStartDate: "2025-12-20", today: "2026-01-04" }), 3);
});

test("the Tax Checkup counts a country at 165 of 183 days as one issue", () => {
  const dayRecords = createStayRecords("ES", "2026-01-01", "2026-06-14");
  assert.equal(
    countResidencyIssues({ dayRecords, trackingStartDate: "2026-10-12", today: "2026-10-12" }),
    1,
  );
});
