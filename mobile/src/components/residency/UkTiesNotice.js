import { getYear } from "@bideworth/domain/calendar";
import { formatYearPeriod, UK_LOWEST_MAX_DAYS } from "@bideworth/domain/residency";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Notice from "../ui/Notice";

/** Leads to the UK ties questions for the tax year of the UK summary's rule. */
export default function UkTiesNotice({ rule, onDismiss }) {
  const { ukStatus, taxYear, maxDays, isLimitedByCountryTie } = rule;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const year = formatYearPeriod(taxYear);
  const onPress = () => navigation.navigate("UkTies", { startYear: getYear(taxYear.firstDate) });

  if (ukStatus) {
    return (
      <Notice
        icon="link"
        title={t("residency.ukTies.tieCount", { count: ukStatus.tieCount, year })}
        text={t(
          isLimitedByCountryTie ? "residency.ukTies.countryTieLimit" : "residency.ukTies.limit",
          { maxDays },
        )}
        link={{ label: t("residency.ukTies.change"), onPress }}
      />
    );
  }
  return (
    <Notice
      icon="link"
      title={t("residency.ukTies.promptTitle")}
      text={t("residency.ukTies.promptText", { year, maxDays: UK_LOWEST_MAX_DAYS })}
      links={[{ label: t("residency.ukTies.start"), onPress }]}
      onDismiss={onDismiss}
    />
  );
}
