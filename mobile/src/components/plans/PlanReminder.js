import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import usePlanReminder from "../../hooks/plans/usePlanReminder";
import SubscriptionNotice from "./SubscriptionNotice";

/** Shown beside the net worth, because balances stop syncing when a plan ends. */
export default function PlanReminder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planReminder = usePlanReminder();
  if (!planReminder) return null;

  return (
    <SubscriptionNotice
      subscription={planReminder.subscription}
      links={[{ label: t("plans.seePlans"), onPress: () => navigation.navigate("Plans") }]}
      onDismiss={planReminder.dismissReminder}
    />
  );
}
