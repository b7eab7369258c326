export const ASSISTANT_ROWS = {};
