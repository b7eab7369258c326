import ChangeSignupEmailScreen from "../../screens/auth/ChangeSignupEmailScreen";
import CodeEntryScreen from "../../screens/auth/CodeEntryScreen";
import ResetCodeScreen from "../../screens/auth/ResetCodeScreen";
import ResetPasswordScreen from "../../screens/auth/ResetPasswordScreen";
import TwoStepScreen from "../../screens/auth/TwoStepScreen";
import WelcomeScreen from "../../screens/auth/WelcomeScreen";
import QuestionnaireScreen from "../../screens/onboarding/QuestionnaireScreen";

export const SIGNED_OUT_ROUTES = {
  Welcome: WelcomeScreen,
  TwoStep: TwoStepScreen,
  ResetPassword: ResetPasswordScreen,
  ResetCode: ResetCodeScreen,
};

export const PENDING_SIGNUP_ROUTES = {
  CodeEntry: CodeEntryScreen,
  ChangeSignupEmail: ChangeSignupEmailScreen,
};

export const ONBOARDING_ROUTES = { Onboarding: QuestionnaireScreen };
