import { useTranslation } from "react-i18next";
import DayCountries from "../../components/residency/DayCountries";
import DayEvidence from "../../components/residency/DayEvidence";
import DayExemption from "../../components/residency/DayExemption";
import DayHistory from "../../components/residency/DayHistory";
import Button from "../../components/ui/Button";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import useDayEditor from "../../hooks/residency/useDayEditor";
import { formatDate } from "../../utils/dates";

export default function DayScreen({ route }) {
  const { t } = useTranslation();
  const editor = useDayEditor(route.params);
  const { dayRecord, saveAction } = editor;
  const { revisions = [] } = editor.detailsResource.data ?? {};

  return (
    <Screen
      title={formatDate(route.params.date, "ddd D MMMM YYYY")}
      subtitle={dayRecord && t(`residency.sources.${dayRecord.source}`)}
      backGuard={editor.backGuard}
      footer={
        <Button
          label={t("common.save")}
          disabled={!editor.isDirty}
          isLoading={saveAction.isPending}
          onPress={saveAction.runAction}
        />
      }
    >
      <ResourceView resource={editor.resource}>
        {() => (
          <>
            <DayCountries editor={editor} />
            {editor.countryCodes.length > 0 && <DayExemption editor={editor} />}
            <DayEvidence editor={editor} />
            {revisions.length > 0 && <DayHistory revisions={revisions} />}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
