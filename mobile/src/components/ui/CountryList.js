import { getCountryFlag, getCountryName, searchCountries } from "@bideworth/domain/countries";
import { useTranslation } from "react-i18next";
import SearchList from "./SearchList";

function getRowProps(countryCode) {
  return { emoji: getCountryFlag(countryCode), title: getCountryName(countryCode) };
}

export default function CountryList(listProps) {
  const { t } = useTranslation();
  return (
    <SearchList
      searchLabel={t("common.searchCountries")}
      searchValues={searchCountries}
      getRowProps={getRowProps}
      {...listProps}
    />
  );
}
