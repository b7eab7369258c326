import { getCountryName } from "@bideworth/domain/countries";
import { calculateNetWorth } from "@bideworth/domain/money";
import { useTranslation } from "react-i18next";
import useMoneyFormatter from "../../hooks/useMoneyFormatter";
import Notice from "../ui/Notice";
import ReviewList from "../ui/ReviewList";

export default function PropertyReview({ answers, reading, onEdit }) {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const { currency, value, owed, sharePct, mortgageSharePct } = reading;
  const mortgageText = answers.hasMortgage
    ? t("money.property.review.mortgageValue", {
        amount: formatMoney(owed.amount, currency),
        sharePct: mortgageSharePct,
      })
    : t("money.property.review.noMortgage");
  const { total: equity } = calculateNetWorth({
    baseCurrency: currency,
    accounts: [
      { currency, balance: value.amount, sharePct },
      {
        currency,
        balance: answers.hasMortgage ? `-${owed.amount}` : "0",
        sharePct: mortgageSharePct,
      },
    ],
  });
  const createItem = (stepId, labelKey, text) => ({
    stepId,
    label: t(`money.property.review.${labelKey}`),
    value: text,
  });

  return (
    <>
      <ReviewList
        onEdit={onEdit}
        items={[
          createItem("propertyType", "type", t(`money.property.types.${answers.propertyType}`)),
          createItem("country", "country", getCountryName(answers.country)),
          createItem("value", "value", formatMoney(value.amount, currency)),
          createItem("share", "share", t("money.property.review.percent", { sharePct })),
          createItem(answers.hasMortgage ? "mortgage" : "hasMortgage", "mortgage", mortgageText),
        ]}
      />
      <Notice
        tone="success"
        icon="home"
        title={t("money.property.review.equity", { amount: formatMoney(equity, currency) })}
      />
    </>
  );
}
