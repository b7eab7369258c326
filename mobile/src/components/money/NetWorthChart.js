import { getHistoryChange } from "@bideworth/domain/money";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { LineChart } from "react-native-chart-kit/v2";
import { GUTTER } from "../../constants/layout";
import useMoneyFormatter from "../../hooks/useMoneyFormatter";
import useThemeColors from "../../hooks/useThemeColors";
import { formatShortDate } from "../../utils/dates";
import Card from "../ui/Card";
import Inline from "../ui/Inline";
import Pill from "../ui/Pill";
import Text from "../ui/Text";

const CHART_HEIGHT = 200;
// The card's padding and border.
const CARD_INSET = 15;

const TRENDS_BY_SIGN = {
  1: { textKey: "rose", tone: "success", icon: "trending-up" },
  0: { textKey: "unchanged", tone: "info", icon: "remove" },
  [-1]: { textKey: "fell", tone: "danger", icon: "trending-down" },
};

export default function NetWorthChart({ history, currency }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const formatMoney = useMoneyFormatter();
  const { width } = useWindowDimensions();
  const change = getHistoryChange(history);
  const { textKey, ...pillProps } = TRENDS_BY_SIGN[Math.sign(change)];

  return (
    <Card>
      <Inline>
        <Pill
          {...pillProps}
          label={t(`money.netWorth.${textKey}`, {
            amount: formatMoney(change.replace("-", ""), currency),
            date: formatShortDate(history[0].date),
          })}
        />
      </Inline>
      <LineChart
        accessibilityLabel={t("money.netWorth.chart")}
        data={history.map(({ date, total }) => ({
          label: formatShortDate(date),
          total: Number(total),
        }))}
        xKey="label"
        yKey="total"
        width={width - 2 * (GUTTER + CARD_INSET)}
        height={CHART_HEIGHT}
        area
        showDots={false}
        showHorizontalGridLines
        labelStrategy="skip"
        yDomain={{ includeZero: false, nice: true }}
        formatYLabel={(total) => formatMoney(String(total), currency, { decimals: 0 })}
        theme={{
          background: colors.card,
          plotBackground: colors.card,
          grid: colors.cardBorder,
          axis: colors.cardBorder,
          text: colors.textSecondary,
          mutedText: colors.textSecondary,
          series: [colors.secondary],
        }}
      />
      <Text variant="detail">{t("money.netWorth.note")}</Text>
    </Card>
  );
}
