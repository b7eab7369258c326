import assert from "node:assert/strict";
import { test } from "node:test";
import { buildThreadEntries, getLastContiguousSequence, mergeMessages } from "./messages.js";

function createMessages(...sequences) {
  return sequences.map((sequence) => ({ sequence, clientId: `message${sequence}` }));
}

function listEntryKeys({ messages, tasks = [], queuedMessages = [] }) {
  return buildThreadEntries({ messages, tasks, queuedMessages }).map((entry) => entry.key);
}

test("mergeMessages keeps each sequence once, in order", () => {
  assert.deepEqual(
    mergeMessages(createMessages(2, 10), createMessages(10, 1)),
    createMessages(1, 2, 10),
  );
});

test("getLastContiguousSequence stops at the first gap", () => {
  assert.equal(getLastContiguousSequence(createMessages(7, 8, 10, 11)), 8);
});

test("buildThreadEntries places a task after the message that preceded it", () => {
  const tasks = [{ id: "task", afterSequence: 1 }];
  assert.deepEqual(listEntryKeys({ messages: createMessages(1, 2), tasks }), [
    "message1",
    "task",
    "message2",
  ]);
});

test("buildThreadEntries omits a task that belongs to an unloaded page", () => {
  const tasks = [{ id: "task", afterSequence: 3 }];
  assert.deepEqual(listEntryKeys({ messages: createMessages(60), tasks }), ["message60"]);
});

test("buildThreadEntries shows a message once while it is both stored and queued", () => {
  const queuedMessages = [{ clientId: "message1" }, { clientId: "queued" }];
  assert.deepEqual(listEntryKeys({ messages: createMessages(1), queuedMessages }), [
    "message1",
    "queued",
  ]);
});
