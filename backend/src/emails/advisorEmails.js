import { createAppLink } from "./appLinks.js";

export function createAdvisorInviteEmail(config, { advisor, lifetimeDays }) {
  return {
    subject: `${advisor.displayName} invited you to work together on Bideworth`,
    paragraphs: [
      `${advisor.displayName} of ${advisor.firm} would like to be your advisor.`,
      `Log in or create an account with this address within ${lifetimeDays} days to accept or decline.`,
      "An advisor sees your name and what you send them, and never your accounts or your days.",
    ],
    action: { label: "See the invite", url: createAppLink(config, "advisor") },
  };
}
