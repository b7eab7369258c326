import { useTranslation } from "react-i18next";
import { ActivityIndicator, Image, StyleSheet, View } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/layout";
import useChatFile from "../../hooks/chat/useChatFile";
import useHideBalances from "../../hooks/useHideBalances";
import useThemeColors from "../../hooks/useThemeColors";
import IconTile from "../ui/IconTile";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import { formatFileSize } from "../vault/documentAppearance";

/** A photo or PDF for a ChatBubble, which opens on a tap. loadUri resolves with its local file. */
export default function ChatFile({ name, mimeType, sizeBytes, isOwn = false, loadUri }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  // A photo of a statement shows amounts, so hiding balances also hides the preview.
  const { hideBalances } = useHideBalances();
  const isImage = mimeType.startsWith("image/");
  const { previewUri, hidePreview, openAction } = useChatFile({ isImage, loadUri });
  const color = isOwn ? "onPrimary" : undefined;

  return (
    <Touchable accessibilityHint={t("chat.openFileHint")} onPress={openAction.runAction}>
      {Boolean(previewUri) && !hideBalances && (
        <Image
          source={{ uri: previewUri }}
          resizeMethod="resize"
          onError={hidePreview}
          style={styles.preview}
        />
      )}
      <View style={styles.summary}>
        {openAction.isPending ? (
          <ActivityIndicator color={colors[color ?? "primary"]} style={styles.spinner} />
        ) : (
          <IconTile icon={isImage ? "image" : "document-text"} />
        )}
        <View style={styles.texts}>
          <Text variant="rowTitle" color={color} numberOfLines={2}>
            {name}
          </Text>
          <Text variant="detail" color={color}>
            {`${t(`vault.types.${mimeType}`)} · ${formatFileSize(sizeBytes)}`}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: {
    minWidth: 200,
    height: 160,
    marginHorizontal: -11,
    marginTop: -6,
    marginBottom: 8,
    borderRadius: 16,
  },
  summary: { minHeight: MIN_TARGET_SIZE, flexDirection: "row", alignItems: "center", gap: 10 },
  spinner: { width: 40 },
  texts: { flexShrink: 1 },
});
