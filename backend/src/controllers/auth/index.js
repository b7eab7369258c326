import { addOnboardingRoutes } from "../onboarding/onboardingController.js";
import { addProfileRoutes } from "../settings/profileController.js";
import { addPublicAuthRoutes, addSessionRoutes } from "./authController.js";

export const AUTH_CONTROLLERS = {
  public: [addPublicAuthRoutes],
  member: [addSessionRoutes, addProfileRoutes, addOnboardingRoutes],
};
