import { randomUUID } from "node:crypto";
import { MAX_QUESTION_LENGTH } from "@bideworth/domain/assistant";
import { HOUR_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { extractAttachmentText } from "../../assistant/attachments/index.js";
import { createTools } from "../../assistant/tools/index.js";
import { runInTransaction } from "../../database/queries.js";
import { findTurn, insertTurn, listTurns } from "../../repositories/assistant/turnRepository.js";
import { consumeRateLimit } from "../auth/rateLimitService.js";
import { assertFeature } from "../plans/entitlementService.js";
import { prepareAttachment, prepareVoiceClip, storeFile } from "../vault/fileService.js";
import { describeTurn, readTurnFile } from "./conversationService.js";
import { assertQuotaAvailable, consumeQuota, getQuota } from "./quotaService.js";

const HISTORY_TURN_COUNT = 5;
// A declined question and an unreadable upload use no quota, so each needs a limit of its own.
export const DECLINE_RATE_LIMIT = {
  name: "assistant_decline",
  maxAttempts: 100,
  windowMs: HOUR_MS,
};
export const UPLOAD_RATE_LIMIT = { name: "assistant_upload", maxAttempts: 100, windowMs: HOUR_MS };

/** Transcripts and quoted attachments can contain NUL, which PostgreSQL cannot store. */
function removeNulCharacters(text) {
  return text.replaceAll("\0", "");
}

/** Returns the typed text followed by the clip's transcript. */
async function transcribeQuestion({ transcriber }, { text, upload }) {
  if (!transcriber) throw new AppError("voice_not_configured", "TRANSCRIPTION_URL is not set");
  const transcript = await transcriber.transcribeClip(prepareVoiceClip(upload));
  if (transcript === "") throw new AppError("transcript_empty", "The clip contains no speech");
  const questionText = removeNulCharacters(`${text} ${transcript}`).trim();
  if (questionText.length > MAX_QUESTION_LENGTH) {
    throw new AppError(
      "transcript_too_long",
      `Question length ${questionText.length} exceeds MAX_QUESTION_LENGTH ${MAX_QUESTION_LENGTH}`,
    );
  }
  return questionText;
}

/** Returns `{ turnId, text, isSpoken, file? }`. A clip is transcribed and never stored. */
async function prepareQuestion(dependencies, { text = "", kind, upload }) {
  const question = { turnId: randomUUID(), text, isSpoken: kind === "voice" };
  if (!upload) return question;
  if (!question.isSpoken) return { ...question, file: await prepareAttachment(upload) };
  return { ...question, text: await transcribeQuestion(dependencies, { text, upload }) };
}

/** Returns `{ id, name, isNew, readText }` for each file of recentTurns and of the question. */
async function listAttachments(dependencies, { userId, question, recentTurns }) {
  const attachments = recentTurns
    .filter((turn) => turn.fileId)
    .map(({ id, fileName }) => ({
      id,
      name: fileName,
      isNew: false,
      readText: async () =>
        extractAttachmentText(await readTurnFile(dependencies, { userId, turnId: id })),
    }));
  if (!question.file) return attachments;

  // Extracting before the provider runs makes an unreadable file fail the request.
  const content = await extractAttachmentText(question.file);
  const { turnId: id, file } = question;
  return [...attachments, { id, name: file.name, isNew: true, readText: async () => content }];
}

async function requestAnswer(dependencies, { userId, today, question }) {
  const { database, answerProvider } = dependencies;
  const recentTurns = await listTurns(database, { userId, rowCount: HISTORY_TURN_COUNT });
  const attachments = await listAttachments(dependencies, { userId, question, recentTurns });
  const { tools, listLinks } = createTools(dependencies, { userId, today, attachments });
  const answer = await answerProvider.answerQuestion({
    text: question.text,
    history: recentTurns.flatMap(({ questionText, answerText, toolCalls }) => [
      { role: "user", text: questionText },
      { role: "assistant", text: answerText, toolCalls },
    ]),
    today,
    attachments: attachments.map(({ id, name, isNew }) => ({ id, name, isNew })),
    tools,
  });
  return {
    text: removeNulCharacters(answer.text),
    toolCalls: answer.toolCalls,
    links: listLinks(),
    isDeclined: answer.isDeclined ?? false,
  };
}

/** Answers and stores a question. Returns the turn with the quota that is left. */
export async function askQuestion(dependencies, { userId, today, ...input }) {
  await assertFeature(dependencies, { userId, feature: "assistant" });
  const quota = await getQuota(dependencies, { userId });
  assertQuotaAvailable(quota);

  if (input.upload) await consumeRateLimit(dependencies, UPLOAD_RATE_LIMIT, userId);
  const question = await prepareQuestion(dependencies, input);
  const answer = await requestAnswer(dependencies, { userId, today, question });
  if (answer.isDeclined) await consumeRateLimit(dependencies, DECLINE_RATE_LIMIT, userId);

  async function saveTurn(client, storedFile) {
    if (!answer.isDeclined) await consumeQuota(client, { userId, quota });
    const createdAt = dependencies.clock.getNow();
    await insertTurn(client, { userId, question, fileId: storedFile?.id, answer, createdAt });
    return findTurn(client, { userId, turnId: question.turnId });
  }
  const turn = question.file
    ? await storeFile(dependencies, { userId, file: question.file }, saveTurn)
    : await runInTransaction(dependencies.database, saveTurn);
  return { ...describeTurn(turn), quota: await getQuota(dependencies, { userId }) };
}
