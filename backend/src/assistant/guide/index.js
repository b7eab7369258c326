export { searchTaxGuide } from "./searchTaxGuide.js";
