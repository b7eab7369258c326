import { runInTransaction } from "../../database/queries.js";
import {
  listAdvisorThreads,
  lockAcceptedLink,
  updateLinkEnded,
} from "../../repositories/advisor/linkRepository.js";
import { findAdvisorOverview } from "../../repositories/advisor/overviewRepository.js";
import { listThreadTasks } from "../../repositories/advisor/taskRepository.js";
import { markStaleTaskAlertsRead, removeTasks } from "./taskService.js";

export async function getAdvisorOverview({ database }, { userId }) {
  return findAdvisorOverview(database, { userId });
}

export async function listThreads({ database }, { advisorId }) {
  return listAdvisorThreads(database, advisorId);
}

/** Ends the advisor's access at once, and removes the open tasks, which nobody could check. */
export async function endAdvisorLink(dependencies, { userId }) {
  const { database, realtime } = dependencies;
  await runInTransaction(database, async (client) => {
    const link = await lockAcceptedLink(client, userId);
    if (!link) return;
    await updateLinkEnded(client, link.id);
    const tasks = await listThreadTasks(client, link.id);
    const taskIds = tasks.filter((task) => task.status === "open").map((task) => task.id);
    await removeTasks({ database: client }, { userId, taskIds });
  });
  await markStaleTaskAlertsRead(dependencies, { userId });
  realtime.emitToUser(userId, "advisor:update", {});
}
