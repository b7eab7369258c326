import useMoneyFormatter from "../../hooks/useMoneyFormatter";
import Text from "./Text";

/** An amount, masked while balances are hidden. It shrinks to fit, so that no digit is cut off. */
export default function Money({ amount, currency, ...textProps }) {
  const formatMoney = useMoneyFormatter();
  return (
    <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit {...textProps}>
      {formatMoney(amount, currency)}
    </Text>
  );
}
