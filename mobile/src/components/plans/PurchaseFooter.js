import { useTranslation } from "react-i18next";
import useMoneyFormatter from "../../hooks/useMoneyFormatter";
import Button from "../ui/Button";
import ErrorText from "../ui/ErrorText";
import Text from "../ui/Text";

export default function PurchaseFooter({ selection, prices, purchaseKind, purchaseAction }) {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const price = formatMoney(prices[selection.period], prices.currency);
  const plan = t(`plans.names.${selection.plan}`);
  const label = t(`plans.labels.${selection.period}`, { plan });

  return (
    <>
      <ErrorText text={purchaseAction.errorText} isCentered />
      <Button
        label={t(`plans.actions.${purchaseKind}`, { plan, label })}
        isLoading={purchaseAction.isPending}
        onPress={purchaseAction.runAction}
      />
      <Text variant="detail" isCentered>
        {t(`plans.terms.${selection.period}`, { price })}
      </Text>
    </>
  );
}
