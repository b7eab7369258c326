import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createSamplePdf,
  createSampleVoiceClip,
} from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { AppError } from "@bideworth/domain/errors";
import fc from "fast-check";
import { prepareAttachment, prepareVoiceClip } from "../../src/services/vault/fileService.js";
import { readGeotaggedImage } from "../support/documentUploads.js";

const prepareClip = (bytes) => prepareVoiceClip({ name: "Recording", bytes });

test("a voice clip's duration comes from its content", () => {
  assert.equal(prepareClip(createSampleVoiceClip(42.2)).durationSec, 42);
});

test("a recording that was stopped at the limit counts as 5 minutes", () => {
  assert.equal(prepareClip(createSampleVoiceClip(300.8)).durationSec, 300);
});

test("a voice clip over 5 minutes is too long", () => {
  assert.throws(() => prepareClip(createSampleVoiceClip(305)), { code: "voice_clip_too_long" });
});

for (const [description, bytes] of [
  ["a video", createSampleVoiceClip(3, { handlerType: "vide" })],
  ["a truncated recording", createSampleVoiceClip(3).subarray(0, 60)],
  ["a recording with no duration", createSampleVoiceClip(0)],
  ["a PDF", createSamplePdf()],
]) {
  test(`${description} is not a valid voice clip`, () => {
    assert.throws(() => prepareClip(bytes), { code: "voice_clip_invalid" });
  });
}

for (const extension of ["jpg", "png", "heic"]) {
  test(`a randomly damaged ${extension} never causes an unexpected error`, async () => {
    const image = await readGeotaggedImage(extension);
    const byteChanges = fc.array(fc.record({ offset: fc.nat(600), value: fc.nat(255) }));
    const property = fc.asyncProperty(byteChanges, async (changes) => {
      const bytes = Uint8Array.from(image);
      for (const { offset, value } of changes) bytes[offset] = value;
      await prepareAttachment({ name: "Scan", bytes }).catch((error) =>
        assert.ok(error instanceof AppError, error),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
}
