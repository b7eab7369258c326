export * from "./onboardingAnswers.js";
