import { StyleSheet, View } from "react-native";
import useIsLargeText from "../../hooks/useIsLargeText";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * A tile, a title over a detail, then `value` or `trailing`, which wrap below the title at large
 * text sizes. A pressable row without `trailing` gets a chevron.
 */
export default function Row({
  icon,
  emoji,
  tone,
  title,
  detail,
  value,
  trailing,
  hasChevron,
  style,
  ...containerProps
}) {
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? undefined : 2;
  const Container = containerProps.onPress ? Touchable : View;
  const showsChevron = hasChevron ?? (Boolean(containerProps.onPress) && !trailing);

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {(icon || emoji) && <IconTile icon={icon} emoji={emoji} tone={tone} />}
      <View style={[styles.content, isLargeText && styles.wrappedContent]}>
        <View style={[styles.texts, isLargeText && styles.wideTexts]}>
          <Text variant="rowTitle" numberOfLines={maxLineCount}>
            {title}
          </Text>
          {Boolean(detail) && <Text variant="detail">{detail}</Text>}
        </View>
        {Boolean(value) && (
          <Text
            variant="label"
            color="textSecondary"
            numberOfLines={maxLineCount}
            style={!isLargeText && styles.value}
          >
            {value}
          </Text>
        )}
        {trailing}
      </View>
      {showsChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 8 },
  content: { flex: 1, flexDirection: "row", alignItems: "center", columnGap: 10 },
  wrappedContent: { flexWrap: "wrap", rowGap: 4 },
  texts: { flex: 1, gap: 1 },
  wideTexts: { minWidth: "70%" },
  value: { maxWidth: "55%", textAlign: "right" },
});
