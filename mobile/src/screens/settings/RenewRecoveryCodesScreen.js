import PasswordPrompt from "../../components/settings/PasswordPrompt";
import useRenewRecoveryCodes from "../../hooks/settings/useRenewRecoveryCodes";

export default function RenewRecoveryCodesScreen() {
  const form = useRenewRecoveryCodes();
  return <PasswordPrompt form={form} textKey="security.recoveryCodes" icon="grid" />;
}
