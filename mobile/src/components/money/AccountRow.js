import { memo } from "react";
import { getOwnedBalance, isDisconnectedAccount } from "@bideworth/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Money from "../ui/Money";
import { ACCOUNT_TILES, describeAccountSource } from "./accountAppearance";
import LedgerRow from "./LedgerRow";

function findProblemKey({ account, isExcluded, needsReconnect }) {
  if (isExcluded) return "money.accounts.excluded";
  if (needsReconnect) return "money.accounts.needsReconnect";
  return isDisconnectedAccount(account) ? "money.accounts.disconnected" : null;
}

/** A missing rate or a connection problem replaces `note`. */
function AccountRow({ account, scope, showsOwner, note, isExcluded, needsReconnect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, sharePct } = account;
  const description =
    sharePct < 100
      ? t(scope.partner ? "money.accounts.share" : "money.accounts.yourShare", { sharePct })
      : describeAccountSource(t, account);
  const problemKey = findProblemKey({ account, isExcluded, needsReconnect });
  return (
    <LedgerRow
      {...ACCOUNT_TILES[account.type]}
      title={account.name}
      detail={showsOwner ? `${scope.getOwnerLabel(account.owner)} · ${description}` : description}
      note={problemKey ? t(problemKey) : note}
      noteColor={problemKey ? "warning" : "textSecondary"}
      trailing={<Money amount={getOwnedBalance(account)} currency={account.currency} />}
      onPress={() => navigation.navigate("Account", { ...scope.routeParams, accountId: id })}
    />
  );
}

export default memo(AccountRow);
