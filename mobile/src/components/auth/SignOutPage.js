import { useTranslation } from "react-i18next";
import useSignOut from "../../hooks/settings/useSignOut";
import Button from "../ui/Button";
import AuthLayout from "./AuthLayout";

/** The sign-out question for the lock screen, under which a sheet would be hidden. */
export default function SignOutPage({ onCancel }) {
  const { t } = useTranslation();
  const { warningText, signOutAction } = useSignOut();
  return (
    <AuthLayout title={t("settings.signOut.title")} text={warningText}>
      <Button
        variant="danger"
        label={t("settings.signOut.confirm")}
        isLoading={signOutAction.isPending}
        onPress={signOutAction.runAction}
      />
      <Button variant="outlined" label={t("common.cancel")} onPress={onCancel} />
    </AuthLayout>
  );
}
