import { getCurrencyName, searchCurrencies } from "@bideworth/domain/money";
import { useTranslation } from "react-i18next";
import SearchList from "./SearchList";

function getRowProps(currency) {
  return { title: getCurrencyName(currency), detail: currency };
}

export default function CurrencyList(listProps) {
  const { t } = useTranslation();
  return (
    <SearchList
      searchLabel={t("common.searchCurrencies")}
      searchValues={searchCurrencies}
      getRowProps={getRowProps}
      {...listProps}
    />
  );
}
