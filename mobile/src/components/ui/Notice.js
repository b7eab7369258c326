import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useIsLargeText from "../../hooks/useIsLargeText";
import useThemeColors from "../../hooks/useThemeColors";
import Icon from "./Icon";
import IconButton from "./IconButton";
import LinkButton from "./LinkButton";
import Text from "./Text";

const BORDER_ALPHA_HEX = "40";

/** An inline card. `link` holds the props of a LinkButton at its end; `links` go under the text. */
export default function Notice({
  tone = "info",
  icon = "information-circle",
  title,
  text,
  link,
  links,
  onDismiss,
}) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const isLinkStacked = useIsLargeText() && Boolean(link);
  const stackedLinks = isLinkStacked ? [link, ...(links || [])] : links;

  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] + BORDER_ALPHA_HEX },
        onDismiss && styles.dismissible,
      ]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        {Boolean(title) && <Text variant="rowTitle">{title}</Text>}
        {Boolean(text) && <Text variant="detail">{text}</Text>}
        {stackedLinks && (
          <View style={styles.links}>
            {stackedLinks.map((linkProps) => (
              <LinkButton key={linkProps.label} {...linkProps} />
            ))}
          </View>
        )}
      </View>
      {link && !isLinkStacked && <LinkButton {...link} />}
      {onDismiss && (
        <IconButton
          icon="close"
          color="textSecondary"
          label={t("common.dismiss")}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: 14,
    borderWidth: 1,
  },
  dismissible: { paddingRight: 2 },
  texts: { flex: 1, gap: 1, paddingVertical: 10 },
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: 20, marginBottom: -10 },
});
