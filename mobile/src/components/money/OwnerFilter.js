import { ACCOUNT_OWNERS } from "@bideworth/domain/money";
import { useTranslation } from "react-i18next";
import ChipGroup from "../ui/ChipGroup";

export default function OwnerFilter({ scope }) {
  const { t } = useTranslation();
  const options = [undefined, ...ACCOUNT_OWNERS].map((owner) => ({
    value: owner,
    label: scope.getOwnerLabel(owner ?? "all"),
  }));
  return (
    <ChipGroup
      label={t("money.owner")}
      options={options}
      value={scope.ownerFilter}
      onChange={scope.selectOwnerFilter}
    />
  );
}
