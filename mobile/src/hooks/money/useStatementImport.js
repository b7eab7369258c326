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
 * the preview, with the `choices` that led to it. accountId preselects the receiving account.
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

  async function addStep(statementFile, choices) {
    Keyboard.dismiss();
    setSteps([...steps, { choices, ...(await previewStatement(statementFile, choices)) }]);
  }

  async function pickFile() {
    const pickedFile = await pickStatementFile();
    if (!pickedFile) return;
    setFile(pickedFile);
    await addStep(pickedFile, { defaultTarget: accountId && { accountId } });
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
    submitAnswer: (value) =>
      action.runAction(() => addStep(file, answerQuestion(step.choices, step.question, value))),
    repeatQuestions: () =>
      action.runAction(() => addStep(file, { ...step.choices, usesSavedAnswers: false })),
    confirmImport: () => action.runAction(confirmImport),
    restartFlow: () => setCompletedImport(null),
  };
}
