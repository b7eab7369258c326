import { useTranslation } from "react-i18next";
import useSubscription from "../../hooks/plans/useSubscription";
import Pill from "../ui/Pill";

export default function PlanPill() {
  const { t } = useTranslation();
  const activePlan = useSubscription()?.activePlan ?? "none";
  if (activePlan === "none") return null;
  return <Pill tone="warning" label={t(`plans.names.${activePlan}`)} />;
}
