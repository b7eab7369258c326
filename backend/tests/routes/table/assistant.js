import { createSamplePdf } from "@bideworth/dev-backend/fakes/sampleFiles.js";
import { postQuestionFile } from "../../support/assistantQuestions.js";

async function createTurn({ owner }) {
  const bytes = createSamplePdf(["The notice period for the flat is two months."]);
  return { turnId: (await postQuestionFile(owner.client, { bytes }).expect(200)).body.id };
}

async function createTwoTurns(context) {
  const { turnId } = await createTurn(context);
  return { turnId, laterTurnId: (await createTurn(context)).turnId };
}

// prettier-ignore
export const ASSISTANT_ROWS = {
  "GET /assistant": { access: "member", fixture: createTurn },
  "GET /assistant/turns": { access: "member", fixture: createTwoTurns, query: { beforeTurnId: ":laterTurnId" } },
  "POST /assistant/turns": { access: "member", plan: "advanced", body: { text: "What is my net worth?" } },
  "GET /assistant/turns/:turnId/file": { access: "owner", fixture: createTurn },
  "DELETE /assistant/turns": { access: "member", fixture: createTurn },
};
