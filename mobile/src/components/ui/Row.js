import { StyleSheet, View } from "react-native";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Text from "./Text";
import Touchable from "./Touchable";

/** A tile, a title over a detail, then `value` or `trailing`. A pressable row without `trailing` gets a chevron. */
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
  const Container = containerProps.onPress ? Touchable : View;
  const showsChevron = hasChevron ?? (Boolean(containerProps.onPress) && !trailing);

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {(icon || emoji) && <IconTile icon={icon} emoji={emoji} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(detail) && <Text variant="detail">{detail}</Text>}
      </View>
      {Boolean(value) && (
        <Text variant="label" color="textSecondary" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {showsChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 8 },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: "45%", textAlign: "right" },
});
