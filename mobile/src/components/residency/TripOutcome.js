import { getCountryName } from "@bideworth/domain/countries";
import {
  getCountryPossessive,
  getTestName,
  getUkStartYear,
  isWarningStatus,
} from "@bideworth/domain/residency";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { formatDate, isInCurrentYear } from "../../utils/dates";
import Notice from "../ui/Notice";
import { describeRemainingDays } from "./limitText";

function formatLongDate(date) {
  return formatDate(date, isInCurrentYear(date) ? "D MMMM" : "D MMMM YYYY");
}

function UnknownTiesNotice({ date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.navigate("UkTies", { startYear: getUkStartYear(date) });
  return (
    <Notice
      tone="warning"
      icon="warning"
      title={t("trips.unknownTies", { date: formatLongDate(date) })}
      links={[{ label: t("residency.ukTies.start"), onPress }]}
    />
  );
}

function ExcessNotice({
  excess: { kind, countryCode, date, timing, leaveByDate },
  isEarliest,
  onShorten,
}) {
  const { t } = useTranslation();
  if (kind === "unknownTies") return <UnknownTiesNotice date={date} />;

  const limit = t(`trips.limitNames.${kind}`, {
    country: getCountryPossessive(countryCode),
    test: getTestName(countryCode),
  });
  const excessText = t(`trips.excesses.${timing}`, { limit, date: formatLongDate(date) });
  if (!leaveByDate || !isEarliest)
    return <Notice tone="danger" icon="alert-circle" title={excessText} />;

  const leaveBy = { date: formatLongDate(leaveByDate) };
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={`${excessText} ${t("trips.leaveBy", leaveBy)}`}
      links={[{ label: t("trips.shorten", leaveBy), onPress: () => onShorten(leaveByDate) }]}
    />
  );
}

/** Says what an evaluateTrip result means. onShorten receives the trip's new last date. */
export default function TripOutcome({
  evaluation: { excesses, summary, schengenDayCount },
  onShorten,
}) {
  const { t } = useTranslation();
  if (excesses.length > 0) {
    // Leaving before a later limit would still pass the earliest one.
    const earliestExcess = excesses.find((excess) => excess.kind !== "unknownTies");
    return excesses.map((excess) => (
      <ExcessNotice
        key={`${excess.kind}:${excess.countryCode}`}
        excess={excess}
        isEarliest={excess === earliestExcess}
        onShorten={onShorten}
      />
    ));
  }

  const isWarning = isWarningStatus(summary.status);
  return (
    <Notice
      tone={isWarning ? "warning" : "success"}
      icon={isWarning ? "warning" : "checkmark-circle"}
      title={t("trips.after", {
        country: getCountryName(summary.countryCode),
        remaining: describeRemainingDays(t, summary),
      })}
      text={schengenDayCount !== null && t("trips.schengenAfter", { dayCount: schengenDayCount })}
    />
  );
}
