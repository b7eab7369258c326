import { useTranslation } from "react-i18next";
import usePushPermission from "../../hooks/settings/usePushPermission";
import Notice from "../ui/Notice";

/** Says why notifications help before the system asks, or leads to its settings after a refusal. */
export default function PushPermissionNotice({ onDismiss }) {
  const { t } = useTranslation();
  const { permission, requestPermission, openSystemSettings } = usePushPermission();
  if (!permission || permission === "granted") return null;
  const isDenied = permission === "denied";

  return (
    <Notice
      tone={isDenied ? "warning" : "info"}
      icon={isDenied ? "notifications-off" : "notifications"}
      title={t(`alerts.permission.${permission}.title`)}
      text={t(`alerts.permission.${permission}.text`)}
      links={[
        {
          label: t(`alerts.permission.${permission}.action`),
          onPress: isDenied ? openSystemSettings : requestPermission,
        },
      ]}
      onDismiss={onDismiss}
    />
  );
}
