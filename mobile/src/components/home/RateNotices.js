import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { formatShortDate } from "../../utils/dates";
import Notice from "../ui/Notice";

/** Names the accounts that net worth leaves out for lack of a rate, and the rates that the user typed. */
export default function RateNotices({ netWorth, accounts, isReadOnly }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Without the base currency's own rate, every foreign account is excluded.
  const formatExcludedNames = (rate) =>
    accounts
      .filter(({ id }) => netWorth.excludedAccountIds.includes(id))
      .filter(({ currency }) => [currency, netWorth.currency].includes(rate.currency))
      .map(({ name }) => name)
      .join(", ");
  const createLink = (labelKey, rate) =>
    isReadOnly
      ? undefined
      : { label: t(labelKey), onPress: () => navigation.navigate("CustomRate", rate) };

  return (
    <>
      {netWorth.missingRates.map((rate) => (
        <Notice
          key={rate.currency}
          tone="warning"
          icon="swap-horizontal"
          title={t("home.missingRate.title", rate)}
          text={t("home.missingRate.text", { names: formatExcludedNames(rate) })}
          link={createLink("home.missingRate.link", rate)}
        />
      ))}
      {netWorth.customRates.map((rate) => (
        <Notice
          key={`custom:${rate.currency}`}
          icon="swap-horizontal"
          text={t("home.customRate", {
            currency: rate.currency,
            date: formatShortDate(rate.rateDate),
          })}
          link={createLink("common.edit", rate)}
        />
      ))}
    </>
  );
}
