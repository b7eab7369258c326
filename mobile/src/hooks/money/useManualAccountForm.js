import { applyDebtDirection, parseBalance } from "@bideworth/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { createAccount, saveAccountChanges } from "../../services/accountService";
import { clearOwnerFilter, useMoneyScopeStore } from "../../stores/moneyScopeStore";
import useAction from "../useAction";
import useBackGuard from "../useBackGuard";
import useCurrentUser from "../useCurrentUser";

/** Returns `{ amount }` or `{ error }` for the typed balance, and neither while it is empty. */
function readBalance(fields) {
  if (fields.balanceText.trim() === "") return {};
  try {
    return { amount: parseBalance(fields) };
  } catch (error) {
    return { error };
  }
}

/** Adds an account by hand, or edits `account`. An empty balance leaves an existing one unchanged. */
export default function useManualAccountForm(account) {
  const navigation = useNavigation();
  const { baseCurrency } = useCurrentUser();
  const ownerFilter = useMoneyScopeStore((state) => state.ownerFilter);
  const [changes, setChanges] = useState(null);
  const fields = {
    name: "",
    type: "current",
    currency: baseCurrency,
    owner: ownerFilter ?? "me",
    balanceText: "",
    direction: Number(account?.balance) > 0 ? "credit" : "owed",
    ...account,
    ...changes,
  };

  const reading = readBalance(fields);
  const keptBalance = account && applyDebtDirection(account.balance, fields);

  async function saveAccount() {
    if (reading.error) throw reading.error;
    const { name, type, currency, owner } = fields;
    const balance = reading.amount ?? (changes?.direction && keptBalance);
    if (account) await saveAccountChanges(account.id, { name, owner, balance });
    else await createAccount({ name, type, currency, owner, balance });
    if (owner !== ownerFilter) clearOwnerFilter();
    navigation.goBack();
  }

  const saveAction = useAction(saveAccount, { hasInlineError: true });

  function updateFields(nextChanges) {
    saveAction.clearError();
    setChanges({ ...changes, ...nextChanges });
  }

  const hasBalanceText = fields.balanceText.trim() !== "";
  const isAmountError = saveAction.error?.code?.startsWith("amount_");
  return {
    fields,
    balanceReading: {
      amount: hasBalanceText ? reading.amount : keptBalance,
      error: isAmountError ? saveAction.error : null,
    },
    formErrorText: isAmountError ? null : saveAction.errorText,
    updateFields,
    canSave: fields.name.trim() !== "" && (Boolean(account) || hasBalanceText),
    saveAction,
    backGuard: useBackGuard({ isDirty: changes !== null }),
  };
}
