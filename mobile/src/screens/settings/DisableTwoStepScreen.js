import PasswordPrompt from "../../components/settings/PasswordPrompt";
import useDisableTwoStep from "../../hooks/settings/useDisableTwoStep";

export default function DisableTwoStepScreen() {
  const form = useDisableTwoStep();
  return <PasswordPrompt form={form} textKey="security.twoStepOff" icon="shield" isDestructive />;
}
