import Text from "./Text";

export default function ErrorText({ text, ...textProps }) {
  if (!text) return null;
  return (
    <Text role="alert" aria-live="polite" variant="label" color="danger" {...textProps}>
      {text}
    </Text>
  );
}
