import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";
import useImagePreview from "../../hooks/vault/useImagePreview";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import Inline from "../ui/Inline";
import Text from "../ui/Text";
import { getDocumentRowProps } from "./documentAppearance";
import DocumentStatusPill from "./DocumentStatusPill";

export default function DocumentPreviewCard({ document }) {
  const { t } = useTranslation();
  const { uri, hidePreview } = useImagePreview(document);
  const { icon, tone, detail } = getDocumentRowProps(document);

  return (
    <Card style={styles.card}>
      {uri ? (
        <Image
          alt={t("vault.document.preview", { name: document.name })}
          source={{ uri }}
          resizeMode="contain"
          onError={hidePreview}
          style={styles.image}
        />
      ) : (
        <IconTile icon={icon} tone={tone} size={110} isRound />
      )}
      <Text variant="strong" isCentered>
        {document.name}
      </Text>
      <Inline>
        <DocumentStatusPill status={document.status} />
        <Text variant="detail">{detail}</Text>
      </Inline>
      {Boolean(document.requestTitle) && (
        <Text variant="detail" isCentered>
          {t("vault.sentFor", { title: document.requestTitle })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center" },
  image: { width: "100%", aspectRatio: 4 / 3, borderRadius: 10 },
});
