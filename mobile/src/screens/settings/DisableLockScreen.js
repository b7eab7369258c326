import PasswordPrompt from "../../components/settings/PasswordPrompt";
import useDisableLock from "../../hooks/settings/useDisableLock";

export default function DisableLockScreen() {
  const form = useDisableLock();
  return <PasswordPrompt form={form} textKey="security.lockOff" icon="lock-open" isDestructive />;
}
