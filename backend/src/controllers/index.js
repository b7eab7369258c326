import { addPublicAuthRoutes, addSessionRoutes } from "./auth/authController.js";
import { addHomeRoutes } from "./home/homeController.js";
import { addAccountRoutes } from "./money/accountController.js";
import { addConnectionRoutes, addConsentCallbackRoute } from "./money/connectionController.js";
import { addOnboardingRoutes } from "./onboarding/onboardingController.js";
import { addResidencyRoutes } from "./residency/residencyController.js";
import { addProfileRoutes } from "./settings/profileController.js";
import { addSystemRoutes } from "./system/systemController.js";

/** Controllers whose routes need no member session. */
export const PUBLIC_CONTROLLERS = [addSystemRoutes, addPublicAuthRoutes, addConsentCallbackRoute];

/** Controllers behind the session guard. */
export const MEMBER_CONTROLLERS = [
  addSessionRoutes,
  addProfileRoutes,
  addOnboardingRoutes,
  addHomeRoutes,
  addAccountRoutes,
  addConnectionRoutes,
  addResidencyRoutes,
];
