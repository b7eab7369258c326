import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import Button from "../ui/Button";
import Card from "../ui/Card";
import ErrorText from "../ui/ErrorText";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import SectionTitle from "../ui/SectionTitle";
import Text from "../ui/Text";
import { sumAddedCounts } from "./statementCounts";
import StatementSummary from "./StatementSummary";
import TransactionRow from "./TransactionRow";

function getConfirmLabel(t, addedCount, updatesBalance) {
  if (addedCount > 0) return t("statements.preview.confirm", { count: addedCount });
  return t(
    updatesBalance ? "statements.preview.confirmBalance" : "statements.preview.confirmKnown",
  );
}

export default function StatementPreview({ flow }) {
  const { t } = useTranslation();
  const { accounts, hasSavedAnswers } = flow.step;
  const updatesBalance = accounts.some((account) => account.updatesBalance);
  return (
    <Screen
      title={t("statements.preview.title")}
      backGuard={flow.backGuard}
      footer={
        <>
          <ErrorText text={flow.errorText} isCentered />
          <Button
            label={getConfirmLabel(t, sumAddedCounts(accounts), updatesBalance)}
            isLoading={flow.isPending}
            onPress={flow.confirmImport}
          />
        </>
      }
    >
      {hasSavedAnswers && (
        <Notice
          title={t("statements.preview.savedAnswers")}
          link={{ label: t("statements.preview.answerAgain"), onPress: flow.repeatQuestions }}
        />
      )}
      {accounts.map((account, accountIndex) => (
        <Fragment key={accountIndex}>
          <SectionTitle title={account.name} />
          <StatementSummary account={account} fileName={flow.fileName} />
          {account.latestTransactions.length > 0 && (
            <>
              <Text variant="label" color="textSecondary">
                {t("statements.preview.latest")}
              </Text>
              <Card isGroup>
                {account.latestTransactions.map((transaction, index) => (
                  <TransactionRow
                    key={index}
                    transaction={{
                      ...transaction,
                      currency: account.currency,
                      merchant: transaction.merchant || t("statements.noDescription"),
                    }}
                  />
                ))}
              </Card>
            </>
          )}
        </Fragment>
      ))}
    </Screen>
  );
}
