import { StyleSheet } from "react-native";
import Card from "../ui/Card";
import Text from "../ui/Text";

/** A card of Rows under a small heading. */
export default function MenuGroup({ title, children }) {
  return (
    <Card isGroup>
      <Text role="heading" variant="caption" color="secondary" style={styles.title}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 9, fontWeight: "800", letterSpacing: 0.8, textTransform: "uppercase" },
});
