import { renderEmail } from "./renderEmail.js";

/** Renders content, which is renderEmail's argument, and sends it to the address `to`. */
export async function sendEmail({ mailer }, to, content) {
  await mailer.sendEmail({ to, ...renderEmail(content) });
}
