import { getDayDifference } from "@bideworth/domain/calendar";
import { getCountryName } from "@bideworth/domain/countries";
import { getCountryPhrase } from "@bideworth/domain/residency";
import { useTranslation } from "react-i18next";
import { formatShortDate } from "../../utils/dates";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import SwitchRow from "../ui/SwitchRow";

function describeTravelDay({ date, countryCodes }) {
  return `${formatShortDate(date)}: ${countryCodes.map(getCountryName).join(" → ")}`;
}

/** Says what a planTrip result does to the recorded days. */
export default function TripEffects({ trip, plan, onChange }) {
  const { t } = useTranslation();
  const { dayWrites, travelDays, replacedRecords, clearedDayCount, isLastMidnightCounted } = plan;
  const dayCount = getDayDifference(trip.firstDate, trip.lastDate) + 1;
  const notes = [
    ...travelDays.map(describeTravelDay),
    dayWrites.some(({ source }) => source === "planned") && t("trips.plannedNote"),
    isLastMidnightCounted &&
      t("trips.lastMidnight", { country: getCountryPhrase(trip.countryCode) }),
  ].filter(Boolean);
  const hasStopover = dayCount > 1 && travelDays.some((day) => day.countryCodes.length > 2);
  const replacedCodes = new Set(replacedRecords.flatMap((record) => record.countryCodes));
  replacedCodes.delete(trip.countryCode);
  const replacedNames = [...replacedCodes].map(getCountryName).join(", ") || t("residency.atSea");

  return (
    <>
      <Notice
        icon="calendar"
        title={t("residency.days", { count: dayCount })}
        text={notes.join("\n")}
      />
      {(hasStopover || trip.isDirect) && (
        <Card isGroup>
          <SwitchRow
            title={t("trips.direct")}
            detail={t("trips.directDetail")}
            isOn={trip.isDirect}
            onChange={(isDirect) => onChange({ isDirect })}
          />
        </Card>
      )}
      {replacedRecords.length > 0 && (
        <Notice
          tone="warning"
          icon="warning"
          title={t("trips.replaces", { count: replacedRecords.length })}
          text={t("trips.replacedCountries", { names: replacedNames })}
        />
      )}
      {clearedDayCount > 0 && (
        <Notice
          tone="warning"
          icon="warning"
          title={t("trips.clears", { count: clearedDayCount })}
        />
      )}
    </>
  );
}
