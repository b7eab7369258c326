import { once } from "node:events";
import { SMTPServer } from "smtp-server";

/** Starts a loopback SMTP server that keeps the e-mails it receives in memory. */
export async function startSmtpInbox() {
  const emails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      // mailparser is slow to load, and most test servers receive no e-mail.
      const { simpleParser } = await import("mailparser");
      const { subject, text, html } = await simpleParser(stream);
      emails.unshift({ to: session.envelope.rcptTo[0].address, subject, text, html });
      callback();
    },
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    /** Returns the e-mails newest first, optionally only those sent to `to`. */
    listEmails: (to) => emails.filter((email) => !to || email.to === to.toLowerCase()),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
