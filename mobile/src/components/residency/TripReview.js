import { getCountryName } from "@bideworth/domain/countries";
import { useTranslation } from "react-i18next";
import { formatDate } from "../../utils/dates";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import ReviewList from "../ui/ReviewList";
import TripEffects from "./TripEffects";
import TripOutcome from "./TripOutcome";

export default function TripReview({ trip, preview, onEdit, onChange, saveAndAddNextAction }) {
  const { t } = useTranslation();
  const valuesByStepId = {
    countryCode: getCountryName(trip.countryCode),
    firstDate: formatDate(trip.firstDate, "ddd D MMM YYYY"),
    lastDate: formatDate(trip.lastDate, "ddd D MMM YYYY"),
  };
  const items = Object.entries(valuesByStepId).map(([stepId, value]) => ({
    stepId,
    value,
    label: t(`trips.steps.${stepId}.label`),
  }));

  return (
    <>
      {preview.evaluation && (
        <TripOutcome
          evaluation={preview.evaluation}
          onShorten={(lastDate) => onChange({ lastDate })}
        />
      )}
      {preview.errorText ? (
        <Notice tone="danger" icon="alert-circle" title={preview.errorText} />
      ) : (
        <TripEffects trip={trip} plan={preview} onChange={onChange} />
      )}
      <ReviewList items={items} onEdit={onEdit} />
      <Button
        variant="tinted"
        icon="add"
        label={t("trips.saveAndAddNext")}
        disabled={Boolean(preview.errorText)}
        isLoading={saveAndAddNextAction.isPending}
        onPress={saveAndAddNextAction.runAction}
      />
    </>
  );
}
