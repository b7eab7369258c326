import { getCountryName } from "@bideworth/domain/countries";
import { useTranslation } from "react-i18next";
import { formatDate } from "../../utils/dates";
import Notice from "../ui/Notice";
import ReviewList from "../ui/ReviewList";
import TripOutcome from "./TripOutcome";

function TripEffects({ trip, preview: { dayWrites, replacedRecords } }) {
  const { t } = useTranslation();
  const plannedDayCount = dayWrites.filter(({ source }) => source === "planned").length;
  const replacedCodes = new Set(replacedRecords.flatMap((record) => record.countryCodes));
  replacedCodes.delete(trip.countryCode);
  const replacedNames = [...replacedCodes].map(getCountryName).join(", ") || t("residency.atSea");
  const plannedNote =
    plannedDayCount === dayWrites.length
      ? t("residency.trip.allPlannedNote")
      : t("residency.trip.plannedNote", { count: plannedDayCount });

  return (
    <>
      <Notice
        icon="calendar"
        title={t("residency.days", { count: dayWrites.length })}
        text={plannedDayCount > 0 && plannedNote}
      />
      {replacedRecords.length > 0 && (
        <Notice
          tone="warning"
          icon="warning"
          title={t("residency.trip.replaces", { count: replacedRecords.length })}
          text={t("residency.trip.replacedCountries", { names: replacedNames })}
        />
      )}
    </>
  );
}

export default function TripReview({ trip, preview, onEdit, onShorten }) {
  const { t } = useTranslation();
  const valuesByStepId = {
    countryCode: getCountryName(trip.countryCode),
    firstDate: formatDate(trip.firstDate, "ddd D MMM YYYY"),
    lastDate: formatDate(trip.lastDate, "ddd D MMM YYYY"),
  };
  const items = Object.entries(valuesByStepId).map(([stepId, value]) => ({
    stepId,
    value,
    label: t(`residency.trip.steps.${stepId}.label`),
  }));

  return (
    <>
      {preview.evaluation && <TripOutcome evaluation={preview.evaluation} onShorten={onShorten} />}
      <ReviewList items={items} onEdit={onEdit} />
      {preview.errorText ? (
        <Notice tone="danger" icon="alert-circle" title={preview.errorText} />
      ) : (
        <TripEffects trip={trip} preview={preview} />
      )}
    </>
  );
}
