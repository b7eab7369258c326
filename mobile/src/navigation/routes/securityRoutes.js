import EditAnswerScreen from "../../screens/onboarding/EditAnswerScreen";
import AddAuthenticatorScreen from "../../screens/settings/AddAuthenticatorScreen";
import ChangeEmailScreen from "../../screens/settings/ChangeEmailScreen";
import ChangePasswordScreen from "../../screens/settings/ChangePasswordScreen";
import DeleteAccountScreen from "../../screens/settings/DeleteAccountScreen";
import DevicesScreen from "../../screens/settings/DevicesScreen";
import DisableLockScreen from "../../screens/settings/DisableLockScreen";
import DisableTwoStepScreen from "../../screens/settings/DisableTwoStepScreen";
import ProfileScreen from "../../screens/settings/ProfileScreen";
import RecoveryCodesScreen from "../../screens/settings/RecoveryCodesScreen";
import RenewRecoveryCodesScreen from "../../screens/settings/RenewRecoveryCodesScreen";
import SecurityScreen from "../../screens/settings/SecurityScreen";
import TwoStepSetupScreen from "../../screens/settings/TwoStepSetupScreen";
import YourDataScreen from "../../screens/settings/YourDataScreen";

export const SECURITY_ROUTES = {
  AddAuthenticator: AddAuthenticatorScreen,
  ChangeEmail: ChangeEmailScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  Devices: DevicesScreen,
  DisableLock: DisableLockScreen,
  DisableTwoStep: DisableTwoStepScreen,
  EditAnswer: EditAnswerScreen,
  Profile: ProfileScreen,
  RecoveryCodes: RecoveryCodesScreen,
  RenewRecoveryCodes: RenewRecoveryCodesScreen,
  Security: SecurityScreen,
  TwoStepSetup: TwoStepSetupScreen,
  YourData: YourDataScreen,
};
