import { useNavigation } from "@react-navigation/native";
import { verifyPassword } from "../../services/securityService";
import { saveLockSetting } from "../../sync/appLock";
import useCredentialForm from "../auth/useCredentialForm";

export default function useDisableLock() {
  const navigation = useNavigation();
  return useCredentialForm({ password: "" }, async ({ password }) => {
    await verifyPassword(password);
    await saveLockSetting(false);
    navigation.goBack();
  });
}
