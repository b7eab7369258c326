import { addMilliseconds, DAY_MS } from "@bideworth/domain/calendar";
import { findAdvisorOverview } from "../../repositories/advisor/overviewRepository.js";

const COMPLETED_TASK_VISIBILITY_MS = DAY_MS;

function createTaskItem(task) {
  return { type: "task", id: task.id, count: task.status === "open" ? 1 : 0, task };
}

function listUnreadItems(link) {
  if (!link?.unreadCount) return [];
  const { threadId, advisor, unreadCount } = link;
  return [{ type: "advisor_message", id: threadId, count: 0, advisor, unreadCount }];
}

/** Returns the advisor's part of Home. A finished task stays in Priority Actions for a day. */
export async function getAdvisorHomeItems({ database, clock }, { userId }) {
  const { link, invites, tasks } = await findAdvisorOverview(database, {
    userId,
    completedAfter: addMilliseconds(clock.getNow(), -COMPLETED_TASK_VISIBILITY_MS),
  });
  const taskItems = tasks.map(createTaskItem);
  return {
    advisorInvites: invites,
    issues: taskItems.filter((item) => item.count > 0),
    priorityActions: [...listUnreadItems(link), ...taskItems],
  };
}
