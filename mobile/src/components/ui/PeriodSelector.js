import { StyleSheet, View } from "react-native";
import IconButton from "./IconButton";
import Text from "./Text";

/** A title between two arrows. `previous` and `next` hold IconButton's label, onPress and disabled. */
export default function PeriodSelector({ title, previous, next }) {
  return (
    <View style={styles.selector}>
      <IconButton icon="chevron-back" color="primary" {...previous} />
      <Text variant="strong" aria-live="polite" isCentered style={styles.title}>
        {title}
      </Text>
      <IconButton icon="chevron-forward" color="primary" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -10,
    marginVertical: -4,
  },
  title: { flex: 1 },
});
