import { Platform, StyleSheet } from "react-native";
import Text from "../ui/Text";

/** Selectable monospace text, for keys and codes that people copy character by character. */
export default function CodeText({ style, ...textProps }) {
  return <Text selectable style={[styles.code, style]} {...textProps} />;
}

const styles = StyleSheet.create({
  code: { fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }), fontWeight: "600" },
});
