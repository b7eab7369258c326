import { MAX_DAY_NOTE_LENGTH } from "@bideworth/domain/residency";
import { useTranslation } from "react-i18next";
import Card from "../ui/Card";
import ResourceView from "../ui/ResourceView";
import SectionTitle from "../ui/SectionTitle";
import TextField from "../ui/TextField";
import DocumentLinkRow from "../vault/DocumentLinkRow";

export default function DayEvidence({ editor }) {
  const { t } = useTranslation();
  const { detailsResource, updateFields } = editor;

  return (
    <>
      <SectionTitle title={t("days.evidence.title")} />
      {detailsResource.data ? (
        <>
          <TextField
            label={t("days.evidence.note")}
            placeholder={t("days.evidence.notePlaceholder")}
            multiline
            maxLength={MAX_DAY_NOTE_LENGTH}
            value={editor.note}
            onChangeText={(note) => updateFields({ note })}
          />
          <Card isGroup>
            <DocumentLinkRow
              documentId={editor.documentId}
              onChange={(documentId) => updateFields({ documentId })}
            />
          </Card>
        </>
      ) : (
        <ResourceView resource={detailsResource} />
      )}
    </>
  );
}
