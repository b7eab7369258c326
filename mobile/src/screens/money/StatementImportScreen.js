import { useTranslation } from "react-i18next";
import StatementAccountQuestion from "../../components/money/StatementAccountQuestion";
import StatementBalanceQuestion from "../../components/money/StatementBalanceQuestion";
import StatementChoiceQuestion from "../../components/money/StatementChoiceQuestion";
import StatementCurrencyQuestion from "../../components/money/StatementCurrencyQuestion";
import StatementPicker from "../../components/money/StatementPicker";
import StatementPreview from "../../components/money/StatementPreview";
import StatementResult from "../../components/money/StatementResult";
import ConfirmSheet from "../../components/ui/ConfirmSheet";
import useStatementImport from "../../hooks/money/useStatementImport";
import useStatementUndo from "../../hooks/money/useStatementUndo";

const QUESTION_VIEWS = {
  account: StatementAccountQuestion,
  balance: StatementBalanceQuestion,
  currency: StatementCurrencyQuestion,
};

function CurrentStep({ flow, onUndo }) {
  if (flow.completedImport) return <StatementResult flow={flow} onUndo={onUndo} />;
  if (!flow.step) return <StatementPicker flow={flow} onUndo={onUndo} />;
  const { question } = flow.step;
  if (!question) return <StatementPreview flow={flow} />;
  const QuestionView = QUESTION_VIEWS[question.type] ?? StatementChoiceQuestion;
  return <QuestionView key={flow.stepCount} flow={flow} question={question} />;
}

export default function StatementImportScreen({ route }) {
  const { t } = useTranslation();
  const flow = useStatementImport(route.params?.accountId);
  const undo = useStatementUndo(flow.restartFlow);
  return (
    <>
      <CurrentStep flow={flow} onUndo={undo.requestUndo} />
      <ConfirmSheet
        disclosure={undo.disclosure}
        title={t("statements.undo.title")}
        text={t("statements.undo.text", { fileName: undo.statementImport?.fileName })}
        confirmLabel={t("statements.undo.confirm")}
        isDestructive
        isPending={undo.action.isPending}
        onConfirm={undo.action.runAction}
      />
    </>
  );
}
