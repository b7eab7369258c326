import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";

/** The file or recording that will be sent with the draft. */
export default function DraftMedia({ media: { kind, file }, onRemove }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const name = kind === "voice" ? t("assistant.recording") : file.name;
  return (
    <View style={[styles.chip, { backgroundColor: colors.primaryTint }]}>
      <Icon name={kind === "voice" ? "mic" : "document-text"} size={18} color="primary" />
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t("assistant.removeFile", { name })}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    borderRadius: 22,
  },
  name: { flexShrink: 1, paddingLeft: 8 },
});
