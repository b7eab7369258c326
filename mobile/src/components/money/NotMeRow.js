import { useTranslation } from "react-i18next";
import useAmountMask from "../../hooks/chat/useAmountMask";
import useNotMeAction from "../../hooks/money/useNotMeAction";
import useMoneyFormatter from "../../hooks/useMoneyFormatter";
import { formatShortDate } from "../../utils/dates";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";

export default function NotMeRow({ charge }) {
  const { t } = useTranslation();
  const maskText = useAmountMask();
  const formatMoney = useMoneyFormatter();
  const { isDone, markDone } = useNotMeAction(charge.id);
  const title = t("money.notMe.title", { merchant: maskText(charge.merchant) });
  return (
    <Row
      icon="call"
      tone="danger"
      title={title}
      detail={t("money.notMe.detail", {
        amount: formatMoney(charge.amount.replace("-", ""), charge.currency),
        date: formatShortDate(charge.date),
        bank: charge.institutionName ?? t("money.notMe.yourBank"),
      })}
      trailing={
        <IconButton
          role="checkbox"
          aria-checked={isDone}
          label={title}
          icon={isDone ? "checkmark-circle" : "ellipse-outline"}
          color={isDone ? "success" : "fieldBorder"}
          disabled={isDone}
          onPress={markDone}
        />
      }
    />
  );
}
