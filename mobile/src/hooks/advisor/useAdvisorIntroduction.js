import { useTranslation } from "react-i18next";
import { Share } from "react-native";
import useAction from "../useAction";
import useCurrentUser from "../useCurrentUser";

/** Shares the address to which an advisor must send their invite. */
export default function useAdvisorIntroduction() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const { runAction } = useAction(() =>
    Share.share({ message: t("advisor.none.message", { email }) }),
  );
  return { email, shareEmail: runAction };
}
