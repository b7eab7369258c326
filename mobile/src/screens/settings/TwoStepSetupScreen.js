import PasswordPrompt from "../../components/settings/PasswordPrompt";
import useTwoStepSetup from "../../hooks/settings/useTwoStepSetup";

export default function TwoStepSetupScreen() {
  const form = useTwoStepSetup();
  return <PasswordPrompt form={form} textKey="security.twoStep" icon="shield-checkmark" />;
}
