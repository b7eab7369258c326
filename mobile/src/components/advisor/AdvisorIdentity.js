import { StyleSheet, View } from "react-native";
import { COMPACT_FONT_SCALE } from "../../constants/layout";
import Avatar from "../ui/Avatar";
import Text from "../ui/Text";

export default function AdvisorIdentity({ advisor: { displayName, firm } }) {
  return (
    <View style={styles.identity}>
      <Avatar name={displayName} />
      <View style={styles.texts}>
        <Text variant="sectionTitle" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {displayName}
        </Text>
        <Text variant="detail" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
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
