import { Pressable, StyleSheet } from "react-native";

/** A Pressable with the button role that dims while pressed. */
export default function Touchable({ style, onPress, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
