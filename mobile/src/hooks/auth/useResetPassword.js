import { useNavigation } from "@react-navigation/native";
import { requestPasswordReset } from "../../services/authService";
import { getNowMs } from "../../utils/dates";
import { parseEmail } from "../../utils/parseEmail";
import useCredentialForm from "./useCredentialForm";

export default function useResetPassword(initialEmail) {
  const navigation = useNavigation();
  return useCredentialForm({ email: initialEmail, newPassword: "" }, async (values) => {
    const email = parseEmail(values.email);
    const { resetToken } = await requestPasswordReset({ ...values, email });
    navigation.navigate("ResetCode", { resetToken, email, codeSentAtMs: getNowMs() });
  });
}
