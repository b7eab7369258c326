import { StyleSheet, View } from "react-native";
import IconTile from "../ui/IconTile";
import Inline from "../ui/Inline";
import Text from "../ui/Text";
import DocumentStatusPill from "./DocumentStatusPill";

/** Like Row, with the status under the title, which leaves the full width to long file names. */
export default function DocumentSummary({ icon, tone, title, status, detail, trailing }) {
  return (
    <View style={styles.summary}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Inline style={styles.facts}>
          <DocumentStatusPill status={status} />
          {Boolean(detail) && <Text variant="detail">{detail}</Text>}
        </Inline>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: 10 },
  texts: { flex: 1, gap: 5 },
  facts: { rowGap: 2 },
});
