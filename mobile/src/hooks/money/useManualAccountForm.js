import { isDebtType, parseAmount } from "@bideworth/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { createAccount, deleteAccount, saveAccountChanges } from "../../services/accountService";
import useAction from "../useAction";
import useBackGuard from "../useBackGuard";
import useCurrentUser from "../useCurrentUser";
import useDisclosure from "../useDisclosure";

/** Returns the signed balance. For a debt, "owed" or "credit" decides the sign, not the typed text. */
function parseBalance({ balanceText, currency, type, direction }) {
  const amount = parseAmount(balanceText, currency);
  if (!isDebtType(type)) return amount;
  const magnitude = amount.replace("-", "");
  return direction === "owed" ? `-${magnitude}` : magnitude;
}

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
    direction: "owed",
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

  async function removeAccount() {
    await deleteAccount(account.id);
    navigation.goBack();
  }

  return {
    fields,
    updateFields: (nextChanges) => setChanges({ ...changes, ...nextChanges }),
    canSave: fields.name.trim() !== "" && (Boolean(account) || fields.balanceText.trim() !== ""),
    saveAction: useAction(saveAccount, { hasInlineError: true }),
    deleteAction: useAction(removeAccount),
    backGuard: useBackGuard({ isDirty: changes !== null }),
    currencyDisclosure: useDisclosure(),
    deleteDisclosure: useDisclosure(),
  };
}
