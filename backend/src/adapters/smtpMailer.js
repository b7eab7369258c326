import { SECOND_MS } from "@bideworth/domain/calendar";
import { AppError } from "@bideworth/domain/errors";
import { createTransport } from "nodemailer";

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendEmail({ to, subject, text, html }) {
      try {
        await transport.sendMail({ from: mailFrom, to, subject, text, html });
      } catch (error) {
        throw new AppError("mail_unavailable", `SMTP delivery failed with code ${error.code}`);
      }
    },
  };
}
