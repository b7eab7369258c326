import assert from "node:assert/strict";
import { test } from "node:test";
import { summarizeAttachment } from "../../src/assistant/attachments/index.js";

const LEASE_TEXT = `Tenancy agreement
The tenant pays a deposit of €2,400.00 on signing, which the landlord
returns within 30 days. Either party may end this agreement with two
months of notice.
Monthly rent      €1,200.00`;

function askLease(question, extraction) {
  return summarizeAttachment({ text: LEASE_TEXT, question, ...extraction });
}

test("summarizeAttachment quotes the whole sentence that matches the question", () => {
  assert.deepEqual(askLease("What does it say about the deposit?").passages, [
    "The tenant pays a deposit of €2,400.00 on signing, which the landlord returns within 30 days.",
  ]);
});

test("summarizeAttachment keeps a table row's label and value together", () => {
  assert.deepEqual(askLease("How much is the rent?").passages, ["Monthly rent €1,200.00"]);
});

test("summarizeAttachment matches a misspelt word", () => {
  assert.match(askLease("the depoit?").passages[0], /deposit/);
});

test("summarizeAttachment says when nothing matches the question", () => {
  assert.match(askLease("Are pets allowed?").text, /^I couldn’t find anything about that/);
});

test("summarizeAttachment quotes the opening for a general request", () => {
  assert.match(askLease("Summarise this document").text, /^It begins:\n• “Tenancy agreement”/);
});

test("summarizeAttachment says when the text was hard to read", () => {
  assert.match(askLease("rent", { isHardToRead: true }).text, /hard to read/);
});

test("summarizeAttachment says how many pages were skipped", () => {
  assert.match(askLease("rent", { skippedPageCount: 4 }).text, /skipped 4 pages/);
});

test("summarizeAttachment does not cut a long passage inside a figure", () => {
  const text = `${"word ".repeat(62)}total 1 200 000,00 in all`;
  assert.match(summarizeAttachment({ text }).passages[0], /total…$/);
});
