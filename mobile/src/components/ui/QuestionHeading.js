import { StyleSheet, useWindowDimensions, View } from "react-native";
import useIsKeyboardVisible from "../../hooks/useIsKeyboardVisible";
import IconTile from "./IconTile";
import Text from "./Text";

const MIN_FULL_SIZE_HEIGHT = 700;

/** A question's icon, title and text. It shrinks on a short screen and while the keyboard is open. */
export default function QuestionHeading({ icon, tone, title, text, style }) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = useIsKeyboardVisible() || height / fontScale < MIN_FULL_SIZE_HEIGHT;

  return (
    <View style={[styles.heading, style]}>
      {icon && !isCompact && <IconTile icon={icon} tone={tone} size={110} isRound />}
      <Text role="heading" variant={isCompact ? "headerTitle" : "stepTitle"} isCentered>
        {title}
      </Text>
      {Boolean(text) && (
        <Text color="textSecondary" isCentered>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: "center", gap: 8, paddingBottom: 8 } });
