import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useAttachmentPicker from "../../hooks/vault/useAttachmentPicker";
import Button from "../ui/Button";
import ErrorText from "../ui/ErrorText";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";

const SOURCES = [
  { source: "camera", icon: "camera", tone: "primary" },
  { source: "photos", icon: "images", tone: "secondary" },
  { source: "documents", icon: "folder-open", tone: "info" },
];

/** Calls onPick with a valid `{ uri, name, mimeType, sizeBytes }` that has no GPS metadata. */
export default function AttachmentSheet({ disclosure, title, onPick }) {
  const { t } = useTranslation();
  const picker = useAttachmentPicker({ disclosure, onPick });

  return (
    <Sheet disclosure={picker.sheetDisclosure} title={title ?? t("vault.attach.title")}>
      <Text variant="detail">{t("vault.attach.hint")}</Text>
      <ErrorText text={picker.errorText} />
      {picker.isCameraDenied && (
        <Button
          variant="tinted"
          label={t("vault.attach.openSettings")}
          onPress={picker.openSystemSettings}
        />
      )}
      <View>
        {SOURCES.map(({ source, ...rowProps }) => (
          <Row
            key={source}
            {...rowProps}
            title={t(`vault.attach.sources.${source}`)}
            disabled={picker.isPicking}
            onPress={() => picker.pickFromSource(source)}
          />
        ))}
      </View>
    </Sheet>
  );
}
