import { useTranslation } from "react-i18next";
import Button from "./Button";
import Sheet from "./Sheet";
import Text from "./Text";

/** Asks before an action, and closes once onConfirm has settled. */
export default function ConfirmSheet({
  disclosure,
  title,
  text,
  confirmLabel,
  isDestructive = false,
  isPending = false,
  onConfirm,
}) {
  const { t } = useTranslation();

  async function confirmAndClose() {
    await onConfirm();
    disclosure.onClose();
  }

  return (
    <Sheet disclosure={disclosure} title={title}>
      <Text color="textSecondary">{text}</Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "solid"}
        isLoading={isPending}
        onPress={confirmAndClose}
      />
      <Button label={t("common.cancel")} variant="outlined" onPress={disclosure.onClose} />
    </Sheet>
  );
}
