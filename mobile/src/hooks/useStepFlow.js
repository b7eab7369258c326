import { useState } from "react";
import { Keyboard } from "react-native";
import useAction from "./useAction";
import useBackGuard from "./useBackGuard";

/**
 * Holds the state of a flow that asks one question a screen, for StepFlow to render.
 * step: `{ id, isAnswered?(answers), isIncluded?(answers) }`; both functions default to true.
 * The last step's button calls onFinish(answers).
 */
export default function useStepFlow({ steps: allSteps, initialAnswers, onFinish }) {
  const [changedAnswers, setChangedAnswers] = useState(null);
  const [stepId, setStepId] = useState(null);
  const [isEditing, setIsEditing] = useState(false);
  const finishAction = useAction(onFinish, { hasInlineError: true });

  const answers = { ...initialAnswers, ...changedAnswers };
  const steps = allSteps.filter((step) => step.isIncluded?.(answers) ?? true);
  const stepIndex = Math.max(
    0,
    steps.findIndex((step) => step.id === stepId),
  );
  const isLastStep = stepIndex === steps.length - 1;
  const isAnswered = (step) => !step.isAnswered || Boolean(step.isAnswered(answers));

  function showStep(id) {
    Keyboard.dismiss();
    finishAction.clearError();
    setStepId(id);
  }

  function continueFlow() {
    if (isLastStep) finishAction.runAction(answers);
    else if (isEditing) showStep((steps.find((step) => !isAnswered(step)) ?? steps.at(-1)).id);
    else showStep(steps[stepIndex + 1].id);
  }

  /** Opens a step from the review. Continue and Back return to the review once every step is answered. */
  function editStep(id) {
    setIsEditing(true);
    showStep(id);
  }

  const returnsToReview = isEditing && !isLastStep && steps.slice(0, -1).every(isAnswered);
  const previousStep = returnsToReview ? steps.at(-1) : steps[stepIndex - 1];

  function showPreviousStep() {
    setIsEditing(false);
    showStep(previousStep.id);
  }

  const backGuard = useBackGuard({
    isDirty: changedAnswers !== null,
    onStepBack: previousStep ? showPreviousStep : undefined,
  });

  return {
    answers,
    updateAnswers: (changes) => setChangedAnswers((previous) => ({ ...previous, ...changes })),
    stepId: steps[stepIndex].id,
    stepIndex,
    stepCount: steps.length,
    isLastStep,
    canContinue: isAnswered(steps[stepIndex]),
    continueFlow,
    editStep,
    backGuard,
    isFinishing: finishAction.isPending,
    errorText: finishAction.errorText,
  };
}
