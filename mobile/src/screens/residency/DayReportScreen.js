import { getCountryFlag, getCountryName } from "@bideworth/domain/countries";
import { formatYearPeriod } from "@bideworth/domain/residency";
import { useTranslation } from "react-i18next";
import SendToAdvisorButton from "../../components/advisor/SendToAdvisorButton";
import YearSelector from "../../components/residency/YearSelector";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import Notice from "../../components/ui/Notice";
import ResourceView from "../../components/ui/ResourceView";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import Text from "../../components/ui/Text";
import useDayReport from "../../hooks/residency/useDayReport";
import { formatDateRange } from "../../utils/dates";

export default function DayReportScreen({ route }) {
  const { t } = useTranslation();
  const { countryCode } = route.params;
  const {
    resource,
    shiftYear,
    hasPreviousYear,
    hasNextYear,
    hasUnsentDays,
    sharePdfAction,
    shareCsvAction,
  } = useDayReport(route.params);

  return (
    <Screen title={t("residency.report.title")}>
      <ResourceView resource={resource}>
        {({ period, presentDayCount, gapDayCount, pdfFile }) => (
          <>
            <YearSelector
              title={formatYearPeriod(period)}
              hasPreviousYear={hasPreviousYear}
              hasNextYear={hasNextYear}
              onShiftYear={shiftYear}
            />
            <Card isGroup>
              <Row
                emoji={getCountryFlag(countryCode)}
                title={getCountryName(countryCode)}
                detail={formatDateRange(period.firstDate, period.lastDate)}
                trailing={
                  <Text variant="amount">{t("residency.days", { count: presentDayCount })}</Text>
                }
              />
              <Row
                icon="document-text"
                tone="info"
                title={t("residency.report.contentsTitle")}
                detail={t("residency.report.contents")}
              />
            </Card>
            {gapDayCount > 0 && (
              <Notice
                tone="warning"
                icon="calendar"
                title={t("residency.report.gaps", { count: gapDayCount })}
                text={t("residency.report.gapsText")}
              />
            )}
            {hasUnsentDays && <Notice icon="cloud-upload" text={t("residency.report.unsent")} />}
            <Button
              icon="share-outline"
              label={t("residency.report.sharePdf")}
              isLoading={sharePdfAction.isPending}
              onPress={sharePdfAction.runAction}
            />
            <Button
              variant="tinted"
              icon="grid-outline"
              label={t("residency.report.shareCsv")}
              isLoading={shareCsvAction.isPending}
              onPress={shareCsvAction.runAction}
            />
            <SendToAdvisorButton {...pdfFile} />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
