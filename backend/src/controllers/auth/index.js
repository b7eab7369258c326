import { addOnboardingRoutes } from "../onboarding/onboardingController.js";
import { addProfileRoutes } from "../settings/profileController.js";
import { addUserDataRoutes } from "../settings/userDataController.js";
import { addSignInRoutes } from "./authController.js";
import { addEmailChangeRoutes } from "./emailChangeController.js";
import { addPasswordResetRoutes, addPasswordRoutes } from "./passwordController.js";
import { addLogoutKeyRoutes, addSessionRoutes } from "./sessionController.js";
import { addTwoStepRoutes } from "./twoStepController.js";

export const AUTH_CONTROLLERS = {
  public: [addSignInRoutes, addPasswordResetRoutes, addLogoutKeyRoutes],
  member: [
    addSessionRoutes,
    addPasswordRoutes,
    addEmailChangeRoutes,
    addTwoStepRoutes,
    addProfileRoutes,
    addOnboardingRoutes,
    addUserDataRoutes,
  ],
};
