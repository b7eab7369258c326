import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE } from "../../constants/layout";
import Avatar from "../ui/Avatar";
import Text from "../ui/Text";

const COMPACT_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

/** isCompact truncates each text to one line, for a header that does not scroll. */
export default function AdvisorIdentity({ advisor: { displayName, firm }, isCompact = false }) {
  const textProps = isCompact ? COMPACT_TEXT_PROPS : {};
  return (
    <View style={styles.identity}>
      <Avatar name={displayName} />
      <View style={styles.texts}>
        <Text variant="sectionTitle" {...textProps}>
          {displayName}
        </Text>
        <Text variant="detail" {...textProps}>
          {firm}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: 10 },
  texts: { flex: 1 },
});
