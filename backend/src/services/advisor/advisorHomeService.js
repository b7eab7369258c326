import { addMilliseconds, DAY_MS } from "@bideworth/domain/calendar";

const COMPLETED_TASK_VISIBILITY_MS = DAY_MS;

function createTaskItem(task) {
  return { type: "task", id: task.id, count: task.status === "open" ? 1 : 0, task };
}

function listUnreadItems(link) {
  if (!link?.unreadCount) return [];
  const { threadId, advisor, unreadCount } = link;
  return [{ type: "advisor_message", id: threadId, count: 0, advisor, unreadCount }];
}

/** Returns the overview's completedAfter for Home, where a finished task stays for a day. */
export function getCompletedTaskCutoff(now) {
  return addMilliseconds(now, -COMPLETED_TASK_VISIBILITY_MS);
}

/** Returns the advisor's part of Home, from an advisor overview. */
export function getAdvisorHomeItems({ link, invites, tasks }) {
  const taskItems = tasks.map(createTaskItem);
  return {
    advisorInvites: invites,
    issues: taskItems.filter((item) => item.count > 0),
    priorityActions: [...listUnreadItems(link), ...taskItems],
  };
}
