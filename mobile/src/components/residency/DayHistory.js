import { getCountryName } from "@bideworth/domain/countries";
import { useTranslation } from "react-i18next";
import { formatInstant } from "../../utils/dates";
import Card from "../ui/Card";
import Row from "../ui/Row";
import SectionTitle from "../ui/SectionTitle";

const ICONS_BY_SOURCE = {
  manual: "create",
  location: "navigate",
  photo: "images",
  planned: "calendar",
};

function getRevisionRowProps(t, revision) {
  const { oldCountryCodes, oldSource, newCountryCodes, newSource, newExemption } = revision;
  const formatCountries = (codes) => codes.map(getCountryName).join(" → ") || t("residency.atSea");

  if (!newCountryCodes) {
    return {
      icon: "trash",
      title: t("days.history.removed"),
      detail: formatCountries(oldCountryCodes),
    };
  }
  if (oldSource === newSource && oldCountryCodes.join() === newCountryCodes.join()) {
    return {
      icon: "shield-checkmark",
      title: t(newExemption ? "days.history.exemptionSet" : "days.history.exemptionRemoved"),
      detail: t(`days.exemptions.${newExemption ?? revision.oldExemption}.title`),
    };
  }
  return {
    icon: ICONS_BY_SOURCE[newSource],
    title: formatCountries(newCountryCodes),
    detail: t(`residency.sources.${newSource}`),
  };
}

/** Lists a day's revisions, which arrive oldest first, from the newest. */
export default function DayHistory({ revisions }) {
  const { t } = useTranslation();
  const rows = revisions.map((revision, index) => (
    <Row
      key={index}
      tone="info"
      value={formatInstant(revision.createdAt)}
      {...getRevisionRowProps(t, revision)}
    />
  ));

  return (
    <>
      <SectionTitle title={t("days.history.title")} />
      <Card isGroup>{rows.reverse()}</Card>
    </>
  );
}
