import { MANUAL_ACCOUNT_TYPES, MAX_ACCOUNT_NAME_LENGTH } from "@bideworth/domain/money";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ChipGroup from "../ui/ChipGroup";
import OptionCard from "../ui/OptionCard";
import SegmentedControl from "../ui/SegmentedControl";
import Text from "../ui/Text";
import TextField from "../ui/TextField";
import StatementQuestion from "./StatementQuestion";

function NewAccountFields({ fields, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t("statements.account.name")}
        placeholder={t("statements.account.nameExample")}
        maxLength={MAX_ACCOUNT_NAME_LENGTH}
        value={fields.name}
        onChangeText={(name) => onChange({ ...fields, name })}
      />
      <Text variant="label">{t("statements.account.type")}</Text>
      <ChipGroup
        label={t("statements.account.type")}
        options={MANUAL_ACCOUNT_TYPES.map((value) => ({ value, label: t(`money.types.${value}`) }))}
        value={fields.type}
        onChange={(type) => onChange({ ...fields, type })}
      />
    </>
  );
}

export default function StatementAccountQuestion({ flow, question }) {
  const { t } = useTranslation();
  const { source, accounts, suggestedAccountId } = question;
  const { answer } = flow.step;
  const [mode, setMode] = useState(answer?.name || accounts.length === 0 ? "new" : "existing");
  const [accountId, setAccountId] = useState(answer?.accountId ?? suggestedAccountId);
  const [fields, setFields] = useState({
    name: answer?.name ?? "",
    type: answer?.type ?? source?.accountType ?? "current",
  });
  const isNew = mode === "new";
  const sourceDetails = source && [
    source.label,
    source.currency,
    t("statements.transactionCount", { count: source.transactionCount }),
  ];
  return (
    <StatementQuestion
      flow={flow}
      title={t("statements.account.title")}
      text={sourceDetails?.filter(Boolean).join(" · ") ?? flow.fileName}
      canContinue={Boolean(isNew ? fields.name.trim() : accountId)}
      onContinue={() => flow.submitAnswer(isNew ? fields : { accountId })}
    >
      {accounts.length > 0 && (
        <SegmentedControl
          options={["existing", "new"].map((value) => ({
            value,
            label: t(`statements.account.${value}`),
          }))}
          value={mode}
          onChange={setMode}
        />
      )}
      {isNew ? (
        <NewAccountFields fields={fields} onChange={setFields} />
      ) : (
        accounts.map((account) => (
          <OptionCard
            key={account.id}
            title={account.name}
            detail={[
              account.institutionName ?? t(`money.types.${account.type}`),
              account.lastFour,
              account.currency,
            ]
              .filter(Boolean)
              .join(" · ")}
            isSelected={account.id === accountId}
            onPress={() => setAccountId(account.id)}
          />
        ))
      )}
    </StatementQuestion>
  );
}
