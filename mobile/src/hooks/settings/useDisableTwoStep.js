import { useNavigation } from "@react-navigation/native";
import { disableTwoStep } from "../../services/securityService";
import { applyProfileChanges } from "../../stores/sessionStore";
import useCredentialForm from "../auth/useCredentialForm";

export default function useDisableTwoStep() {
  const navigation = useNavigation();
  return useCredentialForm({ password: "" }, async ({ password }) => {
    await disableTwoStep(password);
    await applyProfileChanges({ twoStepOn: false, recoveryCodeCount: 0 });
    navigation.goBack();
  });
}
