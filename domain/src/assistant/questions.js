import { createTextSchema } from "../text/index.js";

export const MAX_QUESTION_LENGTH = 2000;

export const questionTextSchema = createTextSchema(MAX_QUESTION_LENGTH);
