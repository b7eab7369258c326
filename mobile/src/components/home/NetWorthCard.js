import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import useMoneyFormatter from "../../hooks/useMoneyFormatter";
import useThemeColors from "../../hooks/useThemeColors";
import { formatShortDate } from "../../utils/dates";
import Money from "../ui/Money";
import Text from "../ui/Text";

export default function NetWorthCard({ netWorth }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const formatMoney = useMoneyFormatter();
  const formatWholeAmount = (amount) =>
    formatMoney(amount.replace("-", ""), netWorth.currency, { decimals: 0 });

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.card}
    >
      <Text variant="rowTitle" color="onGradient">
        {t("home.netWorth")}
      </Text>
      <Money
        variant="figure"
        color="onGradient"
        amount={netWorth.total}
        currency={netWorth.currency}
        style={styles.total}
      />
      <Text variant="label" color="onGradient">
        {t("home.assetsAndDebts", {
          assets: formatWholeAmount(netWorth.assets),
          debts: formatWholeAmount(netWorth.debts),
        })}
      </Text>
      {netWorth.areRatesStale && (
        <Text variant="detail" color="onGradient">
          {t("home.ratesAsOf", { date: formatShortDate(netWorth.ratesAsOf) })}
        </Text>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 20, borderRadius: 20 },
  total: { fontSize: 30 },
});
