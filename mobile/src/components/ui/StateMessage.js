import { StyleSheet, View } from "react-native";
import Button from "./Button";
import IconTile from "./IconTile";
import Text from "./Text";

/** An empty or error state. `button` holds Button's props. */
export default function StateMessage({ icon, tone, title, text, button, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} isRound />
      <Text variant="strong" isCentered>
        {title}
      </Text>
      {Boolean(text) && (
        <Text color="textSecondary" isCentered>
          {text}
        </Text>
      )}
      {button && <Button {...button} style={styles.button} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: 8, paddingHorizontal: 8, paddingVertical: 16 },
  button: { alignSelf: "stretch", marginTop: 8 },
});
