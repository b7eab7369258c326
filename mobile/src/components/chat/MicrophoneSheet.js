import { useTranslation } from "react-i18next";
import ConfirmSheet from "../ui/ConfirmSheet";

/** `permission` is the result of useMicrophonePermission. */
export default function MicrophoneSheet({ permission }) {
  const { t } = useTranslation();
  const keyPrefix = permission.isDenied ? "chat.microphone.denied" : "chat.microphone.request";
  return (
    <ConfirmSheet
      disclosure={permission.disclosure}
      title={t(`${keyPrefix}.title`)}
      text={t(`${keyPrefix}.text`)}
      confirmLabel={t(`${keyPrefix}.confirm`)}
      onConfirm={permission.requestPermission}
    />
  );
}
