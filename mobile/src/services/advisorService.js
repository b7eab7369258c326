import { httpClient } from "./httpClient";

export const ADVISOR_RESOURCE = {
  name: "advisor",
  isPersisted: true,
  fetchData: () => httpClient.get("/advisor"),
};

export function saveInviteAnswer(inviteId, status) {
  return httpClient.patch(`/advisor/invites/${inviteId}`, { status });
}

export function endAdvisorLink() {
  return httpClient.delete("/advisor");
}

export function saveTaskStatus(taskId, status) {
  return httpClient.patch(`/tasks/${taskId}`, { status });
}
