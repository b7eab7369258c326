import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../ui/Button";
import Card from "../ui/Card";
import QuestionHeading from "../ui/QuestionHeading";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import { sumAddedCounts } from "./statementCounts";

export default function StatementResult({ flow, onUndo }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accounts } = flow.completedImport;
  return (
    <Screen
      title={t("statements.title")}
      footer={<Button label={t("common.done")} onPress={navigation.goBack} />}
    >
      <QuestionHeading
        icon="checkmark-circle"
        tone="success"
        title={t("statements.result.title")}
        text={t("statements.result.text", { count: sumAddedCounts(accounts) })}
      />
      <Card isGroup>
        {accounts.map(({ accountId, name }) => (
          <Row
            key={accountId}
            icon="wallet"
            tone="secondary"
            title={name}
            detail={t("statements.result.viewTransactions")}
            onPress={() => navigation.navigate("Transactions", { accountId })}
          />
        ))}
      </Card>
      <Button variant="tinted" label={t("statements.result.another")} onPress={flow.restartFlow} />
      <Button
        variant="text"
        label={t("statements.result.undo")}
        onPress={() => onUndo(flow.completedImport)}
      />
    </Screen>
  );
}
