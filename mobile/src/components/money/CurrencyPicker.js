import { getCurrencyName } from "@bideworth/domain/money";
import { useTranslation } from "react-i18next";
import useDisclosure from "../../hooks/useDisclosure";
import Card from "../ui/Card";
import CurrencyList from "../ui/CurrencyList";
import PickerModal from "../ui/PickerModal";
import Row from "../ui/Row";

export default function CurrencyPicker({ currency, onChange }) {
  const { t } = useTranslation();
  const disclosure = useDisclosure();
  return (
    <Card isGroup>
      <Row
        title={t("money.currency")}
        detail={getCurrencyName(currency)}
        value={currency}
        onPress={disclosure.onOpen}
      />
      <PickerModal
        disclosure={disclosure}
        title={t("money.currency")}
        list={CurrencyList}
        selectedValues={[currency]}
        onSelect={onChange}
      />
    </Card>
  );
}
