import { useTranslation } from "react-i18next";
import useSignOut from "../../hooks/settings/useSignOut";
import ConfirmSheet from "../ui/ConfirmSheet";

export default function SignOutSheet({ disclosure }) {
  const { t } = useTranslation();
  const { unsentItemCount, signOutAction } = useSignOut();

  return (
    <ConfirmSheet
      disclosure={disclosure}
      title={t("settings.signOut.title")}
      text={
        unsentItemCount > 0
          ? t("settings.signOut.unsent", { count: unsentItemCount })
          : t("settings.signOut.text")
      }
      confirmLabel={t("settings.signOut.confirm")}
      isDestructive
      isPending={signOutAction.isPending}
      onConfirm={signOutAction.runAction}
    />
  );
}
