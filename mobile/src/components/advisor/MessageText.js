import { splitUrls } from "@bideworth/domain/advisor";
import { StyleSheet } from "react-native";
import useAmountMask from "../../hooks/chat/useAmountMask";
import Text from "../ui/Text";

/** Like ChatText, and each URL in text is a link that calls onOpenUrl. */
export default function MessageText({ text, isOwn, onOpenUrl }) {
  const maskText = useAmountMask();
  const color = isOwn ? "onPrimary" : "text";

  function renderLink(url, index) {
    return (
      <Text
        key={index}
        role="link"
        color={color}
        style={styles.link}
        onPress={() => onOpenUrl(url)}
      >
        {maskText(url)}
      </Text>
    );
  }

  return (
    <Text selectable color={color}>
      {splitUrls(text).map((segment, index) =>
        segment.isUrl ? renderLink(segment.text, index) : maskText(segment.text),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
