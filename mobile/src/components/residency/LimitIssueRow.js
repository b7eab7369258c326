import { getCountryFlag, getCountryName } from "@bideworth/domain/countries";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Row from "../ui/Row";
import LimitStatusPill from "./LimitStatusPill";
import { describeRemainingDays } from "./limitText";

export default function LimitIssueRow({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { countryCode, status } = summary;
  return (
    <Row
      emoji={getCountryFlag(countryCode)}
      title={getCountryName(countryCode)}
      detail={describeRemainingDays(t, summary)}
      trailing={<LimitStatusPill status={status} />}
      hasChevron
      onPress={() => navigation.navigate("Country", { countryCode })}
    />
  );
}
