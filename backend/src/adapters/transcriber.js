import { SECOND_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { addFileExtension } from "@bideworth/domain/vault";
import { toFile } from "openai";
import { z } from "zod";
import { createModelClient } from "./languageModelClient.js";

const TRANSCRIPTION_TIMEOUT_MS = 30 * SECOND_MS;
// Whisper writes sounds that are not speech in brackets, such as [BLANK_AUDIO] or (wind blowing).
const SOUND_LABEL_PATTERN = /\[[^\]]*\]|\([^)]*\)/g;

// whisper.cpp can report a failure as `{ error }` with status 200.
const transcriptionSchema = z.object({ text: z.string() });

export function createTranscriber(
  { transcriptionUrl, transcriptionModelName, transcriptionApiKey },
  { timeoutMs = TRANSCRIPTION_TIMEOUT_MS } = {},
) {
  const client = createModelClient({ baseUrl: transcriptionUrl, apiKey: transcriptionApiKey });
  return {
    /** Returns the transcript, which is empty when the clip has no speech. */
    async transcribeClip({ bytes, mimeType }) {
      const file = await toFile(bytes, addFileExtension("clip", mimeType), { type: mimeType });
      try {
        const response = await client.audio.transcriptions.create(
          { file, model: transcriptionModelName, response_format: "json" },
          { signal: AbortSignal.timeout(timeoutMs) },
        );
        const { text } = transcriptionSchema.parse(response);
        return text
          .replace(SOUND_LABEL_PATTERN, " ")
          .replace(/[\s\p{Cc}]+/gu, " ")
          .trim();
      } catch (error) {
        throw new AppError("transcription_failed", `TRANSCRIPTION_URL failed: ${error.message}`);
      }
    },
  };
}
