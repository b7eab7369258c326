import { useTranslation } from "react-i18next";
import Notice from "../ui/Notice";

export default function RejectionNotice({ reason }) {
  const { t } = useTranslation();
  if (!reason) return null;
  return (
    <Notice tone="danger" icon="alert-circle" title={t("vault.rejectionTitle")} text={reason} />
  );
}
