import { getHistoryChange } from "@bideworth/domain/money";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions } from "react-native";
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

const SYSTEM_FONT_FAMILY = Platform.select({ ios: "System", default: "sans-serif" });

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
  const [selectedDate, setSelectedDate] = useState(null);
  const selectedPoint = history.find(({ date }) => date === selectedDate);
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
      <Text variant="label" color={selectedPoint ? "text" : "textSecondary"}>
        {selectedPoint
          ? t("money.netWorth.totalOnDate", {
              amount: formatMoney(selectedPoint.total, currency),
              date: formatShortDate(selectedPoint.date),
            })
          : t("money.netWorth.tapHint")}
      </Text>
      <LineChart
        // The chart keeps its selection by index, which another range must not inherit.
        key={history[0].date}
        interaction={{
          mode: "tap",
          onSelect: ({ index }) => setSelectedDate(history[index].date),
          onDeselect: () => setSelectedDate(null),
        }}
        crosshair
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
          typography: { fontFamily: SYSTEM_FONT_FAMILY },
          series: [colors.secondary],
        }}
      />
      <Text variant="detail">{t("money.netWorth.note")}</Text>
    </Card>
  );
}
