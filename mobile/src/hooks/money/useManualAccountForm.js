import { parseBalance } from "@bideworth/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { createAccount, saveAccountChanges } from "../../services/accountService";
import useAction from "../useAction";
import useBackGuard from "../useBackGuard";
import useCurrentUser from "../useCurrentUser";

/** Adds an account by hand, or edits `account`. An empty balance leaves an existing one unchanged. */
export default function useManualAccountForm(account) {
  const navigation = useNavigation();
  const { baseCurrency } = useCurrentUser();
  const [changes, setChanges] = useState(null);
  const fields = {
    name: "",
    type: "current",
    currency: baseCurrency,
    owner: "me",
    balanceText: "",
    direction: Number(account?.balance) > 0 ? "credit" : "owed",
    ...account,
    ...changes,
  };

  async function saveAccount() {
    const { name, type, currency, owner } = fields;
    const balance = account && fields.balanceText.trim() === "" ? undefined : parseBalance(fields);
    if (account) await saveAccountChanges(account.id, { name, owner, balance });
    else await createAccount({ name, type, currency, owner, balance });
    navigation.goBack();
  }

  return {
    fields,
    updateFields: (nextChanges) => setChanges({ ...changes, ...nextChanges }),
    canSave: fields.name.trim() !== "" && (Boolean(account) || fields.balanceText.trim() !== ""),
    saveAction: useAction(saveAccount, { hasInlineError: true }),
    backGuard: useBackGuard({ isDirty: changes !== null }),
  };
}
