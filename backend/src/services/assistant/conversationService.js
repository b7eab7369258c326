import { listSuggestedQuestions } from "@bideworth/domain/assistant";
import { AppError } from "@bideworth/domain/errors";
import { deleteTurns, findTurn, listTurns } from "../../repositories/assistant/turnRepository.js";
import { findOnboardingAnswers } from "../../repositories/onboarding/onboardingRepository.js";
import { readStoredFile } from "../vault/fileService.js";
import { getQuota } from "./quotaService.js";

const PAGE_SIZE = 30;
const ANSWER_NOTE = "This is not tax advice.";

export function describeTurn(turn) {
  const { id, createdAt, fileName, mimeType, sizeBytes, toolCalls, links, isDeclined } = turn;
  const mediaUrl = `/assistant/turns/${id}/file`;
  return {
    id,
    createdAt,
    question: {
      text: turn.questionText,
      isSpoken: turn.isSpoken,
      attachment: turn.fileId && { fileName, mimeType, sizeBytes, mediaUrl },
    },
    answer: { text: turn.answerText, note: ANSWER_NOTE, toolCalls, links, isDeclined },
  };
}

/** Returns one page of turns, oldest first. Reading needs no plan. */
export async function getTurnPage({ database }, { userId, beforeTurnId }) {
  const turns = await listTurns(database, { userId, beforeTurnId, rowCount: PAGE_SIZE + 1 });
  return {
    turns: turns.slice(-PAGE_SIZE).map(describeTurn),
    hasOlderTurns: turns.length > PAGE_SIZE,
  };
}

/** Returns everything that the Assistant tab shows. */
export async function getConversation(dependencies, { userId }) {
  const [page, quota, answers] = await Promise.all([
    getTurnPage(dependencies, { userId }),
    getQuota(dependencies, { userId }),
    findOnboardingAnswers(dependencies.database, userId),
  ]);
  return {
    ...page,
    quota,
    suggestions: answers ? listSuggestedQuestions(answers) : [],
    isVoiceAvailable: Boolean(dependencies.transcriber),
  };
}

export async function readTurnFile(dependencies, { userId, turnId }) {
  const turn = await findTurn(dependencies.database, { userId, turnId });
  if (!turn?.fileId) throw new AppError("not_found", `User has no file for turnId ${turnId}`);
  return readStoredFile(dependencies, { userId, fileId: turn.fileId });
}

export async function clearConversation({ database }, { userId }) {
  await deleteTurns(database, userId);
}
