import { getGraceEnd } from "@bideworth/domain/plans";
import { useTranslation } from "react-i18next";
import { formatShortDate, getLocalDate } from "../../utils/dates";
import Notice from "../ui/Notice";
import { getSubscriptionLabel } from "./planText";

function formatDay(instant) {
  return formatShortDate(getLocalDate(instant));
}

function getPeriodText(t, { status, source, renewsAt, willRenew }) {
  if (renewsAt === null) return null;
  if (status === "grace")
    return t("plans.status.grace", { date: formatDay(getGraceEnd({ renewsAt })) });
  if (source === "trial") return t("plans.status.trial", { date: formatDay(renewsAt) });
  return t(willRenew ? "plans.status.renews" : "plans.status.ends", { date: formatDay(renewsAt) });
}

/** Says what the subscription is, when it renews or ends, and where it is managed. */
export default function SubscriptionNotice({ subscription, ...noticeProps }) {
  const { t } = useTranslation();
  const { status, source } = subscription;

  if (status === "expired") {
    return (
      <Notice
        tone="warning"
        icon="time"
        title={t(source === "trial" ? "plans.ended.trial" : "plans.ended.plan")}
        text={t("plans.status.expired")}
        {...noticeProps}
      />
    );
  }
  return (
    <Notice
      tone={status === "grace" ? "warning" : "secondary"}
      icon={status === "grace" ? "alert-circle" : "diamond"}
      title={getSubscriptionLabel(t, subscription)}
      text={[getPeriodText(t, subscription), t(`plans.sources.${source}`)]
        .filter(Boolean)
        .join(" ")}
      {...noticeProps}
    />
  );
}
