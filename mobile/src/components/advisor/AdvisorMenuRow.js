import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import useAdvisorOverview from "../../hooks/advisor/useAdvisorOverview";
import Row from "../ui/Row";

export default function AdvisorMenuRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { resource, activeLink } = useAdvisorOverview();
  const inviteText =
    resource.data && t("advisor.inviteCount", { count: resource.data.invites.length });
  return (
    <Row
      icon="briefcase"
      tone="info"
      title={t("advisor.title")}
      value={activeLink?.advisor.displayName ?? inviteText}
      onPress={() => navigation.navigate("AdvisorProfile")}
    />
  );
}
