import { StyleSheet, View } from "react-native";
import useIsCompactHeight from "../../hooks/useIsCompactHeight";
import IconTile from "./IconTile";
import Text from "./Text";

/** A question's icon, title and text. It shrinks on a short screen and while the keyboard is open. */
export default function QuestionHeading({ icon, tone, title, text, style, ...textProps }) {
  const isCompact = useIsCompactHeight();

  return (
    <View style={[styles.heading, style]}>
      {icon && !isCompact && <IconTile icon={icon} tone={tone} size={110} isRound />}
      <Text
        role="heading"
        variant={isCompact ? "headerTitle" : "stepTitle"}
        isCentered
        {...textProps}
      >
        {title}
      </Text>
      {Boolean(text) && (
        <Text color="textSecondary" isCentered {...textProps}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: "center", gap: 8, paddingBottom: 8 } });
