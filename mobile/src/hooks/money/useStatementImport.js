import { answerQuestion } from "@bideworth/domain/statements";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import {
  deleteStatementFile,
  importStatement,
  pickStatementFile,
  previewStatement,
} from "../../services/statementService";
import useAction from "../useAction";
import useBackGuard from "../useBackGuard";

/**
 * Takes one file from the picker to the import. Each step is the server's response, a question or
 * the preview, with the `choices` that led to it. A step keeps its `answer` for when the user goes
 * back to it. accountId preselects the receiving account.
 */
export default function useStatementImport(accountId) {
  const [file, setFile] = useState(null);
  const [steps, setSteps] = useState([]);
  const [completedImport, setCompletedImport] = useState(null);
  const action = useAction((operation) => operation(), { hasInlineError: true });
  const step = steps.at(-1);

  // The picker leaves a copy of the statement in the cache.
  useEffect(() => {
    if (!file) return undefined;
    return () => void deleteStatementFile(file);
  }, [file]);

  async function addStep(statementFile, choices, previousSteps = steps) {
    Keyboard.dismiss();
    setSteps([...previousSteps, { choices, ...(await previewStatement(statementFile, choices)) }]);
  }

  async function pickFile() {
    const pickedFile = await pickStatementFile();
    if (!pickedFile) return;
    setFile(pickedFile);
    await addStep(pickedFile, { defaultTarget: accountId && { accountId } });
  }

  function submitAnswer(answer) {
    const choices = answerQuestion(step.choices, step.question, answer);
    return addStep(file, choices, [...steps.slice(0, -1), { ...step, answer }]);
  }

  async function confirmImport() {
    setCompletedImport(await importStatement(file, step.choices));
    setSteps([]);
    setFile(null);
  }

  function showPreviousStep() {
    if (action.isPending) return;
    action.clearError();
    setSteps(steps.slice(0, -1));
  }

  return {
    fileName: file?.name,
    step,
    stepCount: steps.length,
    completedImport,
    isPending: action.isPending,
    errorText: action.errorText,
    backGuard: useBackGuard({ onStepBack: step ? showPreviousStep : undefined }),
    pickFile: () => action.runAction(pickFile),
    submitAnswer: (answer) => action.runAction(() => submitAnswer(answer)),
    repeatQuestions: () =>
      action.runAction(() => addStep(file, { ...step.choices, usesSavedAnswers: false })),
    confirmImport: () => action.runAction(confirmImport),
    restartFlow: () => setCompletedImport(null),
  };
}
