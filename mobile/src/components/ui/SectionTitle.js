import { StyleSheet, View } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import LinkButton from "./LinkButton";
import Text from "./Text";

/** `link` holds LinkButton's props. */
export default function SectionTitle({ title, link }) {
  const colors = useThemeColors();
  return (
    <View style={styles.container}>
      <View style={[styles.bar, { backgroundColor: colors.accent }]} />
      <Text variant="sectionTitle" role="heading" style={styles.title}>
        {title}
      </Text>
      {link && <LinkButton {...link} style={styles.link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center", gap: 6, marginTop: 4 },
  bar: { width: 4, height: 16, borderRadius: 2 },
  title: { flex: 1 },
  link: { marginVertical: -11 },
});
