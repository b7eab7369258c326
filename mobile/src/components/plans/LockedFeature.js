import { getRequiredPlan } from "@bideworth/domain/plans";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Card from "../ui/Card";
import StateMessage from "../ui/StateMessage";

/** Names the plan that includes feature, and leads to Plans. */
export default function LockedFeature({ feature }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = t(`plans.names.${getRequiredPlan(feature)}`);

  return (
    <Card>
      <StateMessage
        icon="diamond"
        tone="secondary"
        title={t(`plans.locked.${feature}.title`, { plan })}
        text={t(`plans.locked.${feature}.text`)}
        button={{
          label: t("plans.seePlans"),
          onPress: () => navigation.navigate("Plans", { feature }),
        }}
      />
    </Card>
  );
}
