import ChangeSignupEmailScreen from "../../screens/auth/ChangeSignupEmailScreen";
import CodeEntryScreen from "../../screens/auth/CodeEntryScreen";
import WelcomeScreen from "../../screens/auth/WelcomeScreen";
import QuestionnaireScreen from "../../screens/onboarding/QuestionnaireScreen";

export const SIGNED_OUT_ROUTES = { Welcome: WelcomeScreen };

export const PENDING_SIGNUP_ROUTES = {
  CodeEntry: CodeEntryScreen,
  ChangeSignupEmail: ChangeSignupEmailScreen,
};

export const ONBOARDING_ROUTES = { Onboarding: QuestionnaireScreen };
