import { useNavigation } from "@react-navigation/native";
import { startTwoStepSetup } from "../../services/securityService";
import useCredentialForm from "../auth/useCredentialForm";

export default function useTwoStepSetup() {
  const navigation = useNavigation();
  return useCredentialForm({ password: "" }, async ({ password }) => {
    navigation.replace("AddAuthenticator", await startTwoStepSetup(password));
  });
}
