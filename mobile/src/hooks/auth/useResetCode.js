import { useNavigation } from "@react-navigation/native";
import { resendResetCode, verifyResetCode } from "../../services/authService";
import { getNowMs } from "../../utils/dates";
import useEmailCode from "./useEmailCode";
import useSignInStep from "./useSignInStep";

export default function useResetCode({ resetToken, codeSentAtMs }) {
  const navigation = useNavigation();
  const continueSignIn = useSignInStep();
  return useEmailCode({
    codeSentAtMs,
    onVerify: async (code) => continueSignIn(await verifyResetCode({ resetToken, code })),
    async onResend() {
      await resendResetCode(resetToken);
      navigation.setParams({ codeSentAtMs: getNowMs() });
    },
  });
}
