import { useTranslation } from "react-i18next";
import Pill from "../ui/Pill";

const PILLS_BY_STATUS = {
  within: { tone: "success", icon: "checkmark-circle" },
  near: { tone: "warning", icon: "warning" },
  over: { tone: "danger", icon: "alert-circle" },
  target: { tone: "success", icon: "flag" },
};

export default function LimitStatusPill({ status }) {
  const { t } = useTranslation();
  return <Pill {...PILLS_BY_STATUS[status]} label={t(`residency.statuses.${status}`)} />;
}
