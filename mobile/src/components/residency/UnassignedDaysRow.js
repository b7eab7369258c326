import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import LinkButton from "../ui/LinkButton";
import Row from "../ui/Row";

export default function UnassignedDaysRow({ count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="calendar"
      tone="warning"
      title={t("residency.unassignedDays", { count })}
      detail={t("residency.thisYear")}
      trailing={
        <LinkButton
          label={t("residency.fix.title")}
          onPress={() => navigation.navigate("FixDays")}
        />
      }
    />
  );
}
