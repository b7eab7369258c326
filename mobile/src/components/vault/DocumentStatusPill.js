import { useTranslation } from "react-i18next";
import Pill from "../ui/Pill";

const TONES_BY_STATUS = {
  uploading: "secondary",
  failed: "danger",
  uploaded: "info",
  requested: "warning",
  reviewed: "success",
  rejected: "danger",
};

export default function DocumentStatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill tone={TONES_BY_STATUS[status]} label={t(`vault.statuses.${status}`)} />;
}
