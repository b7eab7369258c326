import { DAY_MS } from "@bideworth/domain/calendar";
import { ENDING_NOTICE_MS } from "@bideworth/domain/plans";
import { createAppLink } from "./appLinks.js";

const NO_PLAN_PARAGRAPHS = [
  "Without a plan, your bank balances stop updating and you can’t add accounts or trips.",
  "Nothing is deleted. You can still read and export your data, and your days are still recorded.",
];

const CONTENT_BY_STATUS = {
  active: {
    subject: "Your Bideworth plan is ready",
    paragraphs: ["Thank you. Your plan is active on every phone where you are signed in."],
  },
  grace: {
    subject: "Your Bideworth payment didn’t go through",
    paragraphs: ["You keep your plan for now. Update your payment details so that it doesn’t end."],
  },
  expired: { subject: "Your Bideworth plan has ended", paragraphs: NO_PLAN_PARAGRAPHS },
};

export function createPlanChangeEmail(config, { status }) {
  return {
    ...CONTENT_BY_STATUS[status],
    action: { label: "See your plan", url: createAppLink(config, "plans") },
  };
}

export function createPlanEndingEmail(config, { source }) {
  const noun = source === "trial" ? "trial" : "plan";
  return {
    subject: `Your Bideworth ${noun} ends within ${ENDING_NOTICE_MS / DAY_MS} days`,
    paragraphs: ["It won’t renew, and nothing is charged when it ends.", ...NO_PLAN_PARAGRAPHS],
    action: { label: "See plans", url: createAppLink(config, "plans") },
  };
}
