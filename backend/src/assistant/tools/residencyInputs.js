import { countryCodeSchema } from "@bideworth/domain/countries";
import { getResidency } from "../../services/residency/residencyService.js";

export const countrySchema = countryCodeSchema.describe("ISO 3166-1 alpha-2 code, such as GB");

export async function loadResidency(dependencies, { userId, today }) {
  return { ...(await getResidency(dependencies, { userId })), today };
}
