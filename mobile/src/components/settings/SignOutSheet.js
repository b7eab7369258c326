import { useTranslation } from "react-i18next";
import useSignOut from "../../hooks/settings/useSignOut";
import ConfirmSheet from "../ui/ConfirmSheet";

export default function SignOutSheet({ disclosure }) {
  const { t } = useTranslation();
  const { warningText, signOutAction } = useSignOut();

  return (
    <ConfirmSheet
      disclosure={disclosure}
      title={t("settings.signOut.title")}
      text={warningText}
      confirmLabel={t("settings.signOut.confirm")}
      isDestructive
      isPending={signOutAction.isPending}
      onConfirm={signOutAction.runAction}
    />
  );
}
