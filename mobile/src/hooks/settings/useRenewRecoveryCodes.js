import { useNavigation } from "@react-navigation/native";
import { renewRecoveryCodes } from "../../services/securityService";
import { applyProfileChanges } from "../../stores/sessionStore";
import useCredentialForm from "../auth/useCredentialForm";

export default function useRenewRecoveryCodes() {
  const navigation = useNavigation();
  return useCredentialForm({ password: "" }, async ({ password }) => {
    const { recoveryCodes } = await renewRecoveryCodes(password);
    await applyProfileChanges({ recoveryCodeCount: recoveryCodes.length });
    navigation.replace("RecoveryCodes", { recoveryCodes });
  });
}
