import { useTranslation } from "react-i18next";
import { formatShortDate } from "../../utils/dates";
import Card from "../ui/Card";
import Inline from "../ui/Inline";
import Text from "../ui/Text";
import CardHeading from "./CardHeading";
import LimitBar from "./LimitBar";
import LimitStatusPill from "./LimitStatusPill";

const EUROPEAN_FLAG = "🇪🇺";

function describeAllowance(t, { status, overstayDate, isPresent, maxStayDays, lastAllowedDate }) {
  if (status !== "over" && overstayDate) {
    return t("residency.schengen.plansGoOver", { date: formatShortDate(overstayDate) });
  }
  if (maxStayDays === 0) return t("residency.schengen.noDays");
  return isPresent
    ? t("residency.schengen.stayUntil", { date: formatShortDate(lastAllowedDate) })
    : t("residency.schengen.stayFromToday", { count: maxStayDays });
}

export default function SchengenCard({ summary, onPress }) {
  const { t } = useTranslation();
  const { status, isCurrent, asOfDate } = summary;

  return (
    <Card onPress={onPress}>
      <CardHeading
        emoji={EUROPEAN_FLAG}
        title={t("residency.schengen.title")}
        detail={
          isCurrent
            ? t("residency.schengen.window")
            : t("residency.schengen.windowTo", { date: formatShortDate(asOfDate) })
        }
        counts={summary}
      />
      <LimitBar {...summary} />
      {(status !== "within" || isCurrent) && (
        <Inline isSpread>
          {status !== "within" && <LimitStatusPill status={status} />}
          {isCurrent && <Text variant="detail">{describeAllowance(t, summary)}</Text>}
        </Inline>
      )}
    </Card>
  );
}
