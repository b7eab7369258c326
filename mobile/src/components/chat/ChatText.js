import useAmountMask from "../../hooks/chat/useAmountMask";
import Text from "../ui/Text";

/** Selectable message text, with its amounts masked while balances are hidden. */
export default function ChatText({ text, isOwn = false, ...textProps }) {
  const maskText = useAmountMask();
  return (
    <Text selectable color={isOwn ? "onPrimary" : "text"} {...textProps}>
      {maskText(text)}
    </Text>
  );
}
