// SLOT
export const ADVISOR_JOBS = [];
