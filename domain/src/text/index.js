export { normalizeSearchText } from "./normalizeSearchText.js";
export { searchByName } from "./searchByName.js";
export { createTextSchema } from "./textSchema.js";
