import { getRequiredPlan } from "@bideworth/domain/plans";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import StateMessage from "../ui/StateMessage";

/** Names the plan that includes feature, and leads to Plans. Use isCompact beside other content. */
export default function LockedFeature({ feature, isCompact = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = t(`plans.names.${getRequiredPlan(feature)}`);
  const content = {
    icon: "diamond",
    tone: "secondary",
    title: t(`plans.locked.${feature}.title`, { plan }),
    text: t(`plans.locked.${feature}.text`),
  };
  const action = {
    label: t("plans.seePlans"),
    onPress: () => navigation.navigate("Plans", { feature }),
  };

  if (isCompact) return <Notice {...content} links={[action]} />;
  return (
    <Card>
      <StateMessage {...content} button={action} />
    </Card>
  );
}
