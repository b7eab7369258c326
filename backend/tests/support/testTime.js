export const TEST_DATE = "2026-10-12";
export const TEST_TIME = `${TEST_DATE}T10:00:00Z`;
