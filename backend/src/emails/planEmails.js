import { createAppLink } from "./appLinks.js";

const CONTENT_BY_STATUS = {
  active: {
    subject: "Your Bideworth plan is ready",
    paragraphs: ["Thank you. Your plan is active on every phone where you are signed in."],
  },
  grace: {
    subject: "Your Bideworth payment didn’t go through",
    paragraphs: ["You keep your plan for now. Update your payment details so that it doesn’t end."],
  },
  expired: {
    subject: "Your Bideworth plan has ended",
    paragraphs: [
      "Nothing has been deleted. You can still read and export your data, and your days are still recorded.",
    ],
  },
};

export function createPlanChangeEmail(config, { status }) {
  return {
    ...CONTENT_BY_STATUS[status],
    action: { label: "See your plan", url: createAppLink(config, "plans") },
  };
}
