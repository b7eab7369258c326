import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/layout";
import Text from "./Text";
import Touchable from "./Touchable";

export default function LinkButton({ label, disabled = false, style, ...touchableProps }) {
  return (
    <Touchable disabled={disabled} style={[styles.link, style]} {...touchableProps}>
      <Text variant="link" color={disabled ? "textSecondary" : "link"}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
