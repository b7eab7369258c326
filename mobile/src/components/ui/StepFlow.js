import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { COMPACT_FONT_SCALE, GUTTER } from "../../constants/layout";
import useIsKeyboardVisible from "../../hooks/useIsKeyboardVisible";
import Button from "./Button";
import ErrorText from "./ErrorText";
import ProgressDots from "./ProgressDots";
import QuestionHeading from "./QuestionHeading";
import Screen from "./Screen";
import ScrollContainer from "./ScrollContainer";

/**
 * Renders the current step of a useStepFlow result.
 * views maps each step id to `{ icon, content, isList? }`; a list scrolls by itself.
 * The locale at textKey holds `title`, `finish`, and `steps.<id>.title` and `.text`.
 */
export default function StepFlow({ flow, views, textKey, textValues }) {
  const { t } = useTranslation();
  const { icon, content, isList } = views[flow.stepId];
  // A list's heading does not scroll, so on a small phone it would leave no room for search results.
  const isSearching = useIsKeyboardVisible() && isList;
  const question = {
    title: t(`${textKey}.steps.${flow.stepId}.title`, textValues),
    text: isSearching ? null : t(`${textKey}.steps.${flow.stepId}.text`, textValues),
  };

  return (
    <Screen
      title={t(`${textKey}.title`, textValues)}
      backGuard={flow.backGuard}
      hasOwnScroll
      footer={
        <>
          <ErrorText text={flow.errorText} isCentered />
          {flow.stepCount > 1 && !isSearching && (
            <ProgressDots activeIndex={flow.stepIndex} dotCount={flow.stepCount} />
          )}
          <Button
            label={t(flow.isLastStep ? `${textKey}.finish` : "common.continue", textValues)}
            disabled={!flow.canContinue}
            isLoading={flow.isFinishing}
            onPress={flow.continueFlow}
          />
        </>
      }
    >
      {isList ? (
        <Fragment key={flow.stepId}>
          <QuestionHeading
            {...question}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.listHeading}
          />
          {content}
        </Fragment>
      ) : (
        <ScrollContainer key={flow.stepId} hasFooter>
          <QuestionHeading {...question} icon={icon} />
          {content}
        </ScrollContainer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeading: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
