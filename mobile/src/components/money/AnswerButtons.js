import { StyleSheet } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/layout";
import Button from "../ui/Button";
import Inline from "../ui/Inline";

/** Side-by-side answers to one question: `[{ label, action, variant? }]`. One runs at a time. */
export default function AnswerButtons({ answers }) {
  const isBusy = answers.some(({ action }) => action.isPending);
  return (
    <Inline>
      {answers.map(({ action, disabled, ...buttonProps }) => (
        <Button
          key={buttonProps.label}
          {...buttonProps}
          disabled={disabled || (isBusy && !action.isPending)}
          isLoading={action.isPending}
          onPress={action.runAction}
          style={styles.button}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, paddingHorizontal: 12 },
});
