// SLOT
export async function getAdvisorHomeItems(_dependencies, _parameters) {
  return { advisorInvites: [], issues: [], priorityActions: [] };
}
