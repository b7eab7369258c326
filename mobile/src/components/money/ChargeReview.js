import { getIncreasePercent } from "@bideworth/domain/money";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useChargeReview from "../../hooks/money/useChargeReview";
import useMoneyFormatter from "../../hooks/useMoneyFormatter";
import Inline from "../ui/Inline";
import Pill from "../ui/Pill";
import AnswerButtons from "./AnswerButtons";

// The width of the row's tile and gap, so that the question lines up under its charge.
const TEXT_INSET = 50;

export default function ChargeReview({ charge }) {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const { knownAction, notMeAction } = useChargeReview(charge.id);
  const increase = charge.previousAmount
    ? {
        percent: getIncreasePercent(charge),
        amount: formatMoney(charge.previousAmount.replace("-", ""), charge.currency),
      }
    : {};

  return (
    <View style={styles.review}>
      <Inline>
        <Pill tone="warning" icon="flag" label={t(`money.flags.${charge.flagReason}`, increase)} />
      </Inline>
      <AnswerButtons
        answers={[
          { label: t("money.flags.known"), action: knownAction, variant: "outlined" },
          { label: t("money.flags.not_me"), action: notMeAction, variant: "danger" },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: 8, paddingBottom: 10, paddingLeft: TEXT_INSET },
});
