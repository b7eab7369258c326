import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import useSubscription from "../../hooks/plans/useSubscription";
import Row from "../ui/Row";
import { getSubscriptionLabel } from "./planText";

export default function PlanMenuRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subscription = useSubscription();

  return (
    <Row
      icon="diamond"
      tone="secondary"
      title={t("plans.menuRow")}
      value={subscription && getSubscriptionLabel(t, subscription)}
      onPress={() => navigation.navigate("Plans")}
    />
  );
}
