import { useTranslation } from "react-i18next";
import { formatShortDate } from "../../utils/dates";
import Notice from "../ui/Notice";

/** `stay` is the planSchengenStay result for entryDate. */
export default function SchengenStayResult({ entryDate, stay }) {
  const { t } = useTranslation();
  const date = formatShortDate(entryDate);

  if (stay.maxStayDays === 0) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle"
        title={t("residency.schengen.noDaysOn", { date })}
        text={t("residency.schengen.nextEntry", { date: formatShortDate(stay.nextEntryDate) })}
      />
    );
  }
  return (
    <>
      <Notice
        tone="success"
        icon="airplane"
        title={t("residency.schengen.stayFrom", { count: stay.maxStayDays, date })}
        text={t("residency.schengen.leaveBy", { date: formatShortDate(stay.lastAllowedDate) })}
      />
      {stay.conflictDate && (
        <Notice
          tone="warning"
          icon="warning"
          title={t("residency.schengen.conflict", { date: formatShortDate(stay.conflictDate) })}
        />
      )}
    </>
  );
}
