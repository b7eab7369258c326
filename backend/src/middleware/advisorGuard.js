import { authenticateAdvisor } from "../services/advisor/advisorAccountService.js";
import { readBearerToken } from "../utils/tokens.js";

/** Sets request.advisorId, or answers 401. */
export function createAdvisorGuard(dependencies) {
  return async function requireAdvisor(request, response, next) {
    request.advisorId = await authenticateAdvisor(dependencies, readBearerToken(request));
    next();
  };
}
