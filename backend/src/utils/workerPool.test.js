import assert from "node:assert/strict";
import { test } from "node:test";
import { runInWorker } from "./workerPool.js";

const VAULT_TASK = { moduleUrl: "@bideworth/domain/vault", timeoutMs: 30000 };

test("runInWorker resolves with the export's result", async () => {
  assert.equal(
    await runInWorker({ ...VAULT_TASK, exportName: "sanitizeFileName", input: "a/b" }),
    "a-b",
  );
});

test("runInWorker rejects with the export's AppError", async () => {
  await assert.rejects(runInWorker({ ...VAULT_TASK, exportName: "assertFileSize", input: 0 }), {
    name: "AppError",
    code: "file_empty",
  });
});

test("runInWorker terminates a task that blocks past timeoutMs", async () => {
  const moduleUrl = "data:text/javascript,export function blockThread() { for (;;); }";
  await assert.rejects(runInWorker({ moduleUrl, exportName: "blockThread", timeoutMs: 200 }), {
    code: "file_too_complex",
  });
});
