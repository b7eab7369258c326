import { emailSchema } from "@bideworth/domain/auth";
import { AppError } from "@bideworth/domain/errors";

export function parseEmail(text) {
  const result = emailSchema.safeParse(text);
  if (!result.success) throw new AppError("email_invalid", "text is not an e-mail address");
  return result.data;
}
