import { useNavigation } from "@react-navigation/native";
import { beginSession } from "../../sync/sessionLifecycle";

/** Returns the function that takes a sign-in response to the second step, or into the app. */
export default function useSignInStep() {
  const navigation = useNavigation();
  return async function continueSignIn({ twoStepToken, token, user }) {
    if (twoStepToken) navigation.navigate("TwoStep", { twoStepToken });
    else await beginSession(token, user);
  };
}
