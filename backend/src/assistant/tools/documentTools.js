import { MAX_QUESTION_LENGTH } from "@bideworth/domain/assistant";
import { z } from "zod";
import { joinParagraphs } from "../answerText.js";
import { summarizeInWorker } from "../attachments/index.js";
import { searchTaxGuide } from "../guide/index.js";

const querySchema = z.string().max(MAX_QUESTION_LENGTH);

async function findGuideNote(_dependencies, { query }) {
  const [note] = searchTaxGuide(query);
  if (!note) return { text: "The tax guide has nothing on that.", isDeclined: true };
  return {
    text: joinParagraphs(
      `From our tax guide: ${note.title}`,
      note.text,
      `Source: ${note.source.name}`,
    ),
    link: note.source.url && { url: note.source.url },
  };
}

async function readAttachment(_dependencies, { attachments, attachmentId, question = "" }) {
  const attachment = attachments.findLast(({ id }) => !attachmentId || id === attachmentId);
  if (!attachment) return { text: "I can’t find that file. Attach it again.", isDeclined: true };
  const summary = await summarizeInWorker({ ...(await attachment.readText()), question });
  return { ...summary, text: joinParagraphs(`I read ${attachment.name}.`, summary.text) };
}

export const DOCUMENT_TOOLS = {
  searchTaxGuide: {
    description: "A short, sourced note on a cross-border tax topic, such as treaties or FBAR.",
    schema: z.object({ query: querySchema }),
    run: findGuideNote,
  },
  readAttachment: {
    description:
      "A statement's totals, or a document's passages that match question. Omit attachmentId for the latest file.",
    schema: z.object({ attachmentId: z.string().optional(), question: querySchema.optional() }),
    run: readAttachment,
  },
};
