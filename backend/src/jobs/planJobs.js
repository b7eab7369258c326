import {
  EMAIL_PLAN_CHANGE_JOB,
  EMAIL_PLAN_ENDING_JOB,
  emailPlanChange,
  emailPlanEnding,
  enqueuePlanEndingEmails,
} from "../services/plans/planEmailService.js";

export const PLAN_JOBS = [
  { name: EMAIL_PLAN_CHANGE_JOB, run: emailPlanChange },
  { name: EMAIL_PLAN_ENDING_JOB, run: emailPlanEnding },
  { name: "enqueue_plan_ending_emails", schedule: "50 * * * *", run: enqueuePlanEndingEmails },
];
