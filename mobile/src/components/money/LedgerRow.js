import { StyleSheet, View } from "react-native";
import IconTile from "../ui/IconTile";
import Inline from "../ui/Inline";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/**
 * A tile, then the title beside `trailing`, over the detail beside `note`. Unlike in Row, a wide
 * amount takes no room from the second line.
 */
export default function LedgerRow({
  icon,
  tone,
  title,
  trailing,
  detail,
  note,
  noteColor = "textSecondary",
  onPress,
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.lines}>
        <Inline style={styles.line}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <View style={styles.trailing}>{trailing}</View>
        </Inline>
        <Inline style={styles.line}>
          <Text variant="detail">{detail}</Text>
          {Boolean(note) && (
            <Text variant="detail" color={noteColor} style={styles.trailing}>
              {note}
            </Text>
          )}
        </Inline>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 8 },
  lines: { flex: 1, gap: 1 },
  line: { rowGap: 0 },
  // An amount that would leave the title less than this moves to its own line.
  title: { flexGrow: 1, flexBasis: 72 },
  trailing: { maxWidth: "100%", marginLeft: "auto" },
});
