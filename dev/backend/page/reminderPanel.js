import { ALERT_JOBS } from "@bideworth/backend/src/jobs/alertJobs.js";
import { PLAN_JOBS } from "@bideworth/backend/src/jobs/planJobs.js";

const REMINDER_JOBS = [...ALERT_JOBS, ...PLAN_JOBS].filter((job) => job.schedule);

export const reminderPanel = {
  addRoutes(router, { dependencies }) {
    router.post("/reminders", async (request, response) => {
      for (const job of REMINDER_JOBS) await job.run(dependencies);
      response.redirect(303, "/dev");
    });
  },

  renderHtml: () => `<h2>Reminders</h2><article><form method="post" action="/dev/reminders">
    <p>Banks, day limits and ending plans are checked hourly, and the Tax Checkup daily.</p>
    <button>Check now</button></form></article>`,
};
