import { getCountryName } from "@bideworth/domain/countries";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Card from "../ui/Card";
import Pill from "../ui/Pill";
import Row from "../ui/Row";

function describeIssues(t, { issues: [firstIssue], issueCount }) {
  const subject =
    firstIssue.type === "residency_limit"
      ? getCountryName(firstIssue.id)
      : t(`home.checkup.subjects.${firstIssue.type}`);
  const otherCount = issueCount - firstIssue.count;
  return otherCount > 0
    ? t("home.checkup.subjectAndMore", { subject, count: otherCount })
    : subject;
}

export default function TaxCheckupCard({ taxCheckup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClear = taxCheckup.issueCount === 0;
  const tone = isClear ? "success" : "warning";

  return (
    <Card isGroup>
      <Row
        icon={isClear ? "shield-checkmark" : "shield-half"}
        tone={tone}
        title={t("home.checkup.title")}
        detail={isClear ? t("home.checkup.clearDetail") : describeIssues(t, taxCheckup)}
        trailing={
          <Pill
            tone={tone}
            label={
              isClear
                ? t("home.checkup.clear")
                : t("home.checkup.issues", { count: taxCheckup.issueCount })
            }
          />
        }
        hasChevron
        onPress={() => navigation.navigate("TaxCheckup")}
      />
    </Card>
  );
}
