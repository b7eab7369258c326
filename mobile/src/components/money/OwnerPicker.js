import { ACCOUNT_OWNERS } from "@bideworth/domain/money";
import { useTranslation } from "react-i18next";
import ChipGroup from "../ui/ChipGroup";
import Text from "../ui/Text";

export default function OwnerPicker({ owner, onChange }) {
  const { t } = useTranslation();
  const options = ACCOUNT_OWNERS.map((value) => ({ value, label: t(`money.owners.${value}`) }));
  return (
    <>
      <Text variant="label">{t("money.owner")}</Text>
      <ChipGroup label={t("money.owner")} options={options} value={owner} onChange={onChange} />
    </>
  );
}
