import { getOwnedBalance, isDisconnectedAccount } from "@bideworth/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Money from "../ui/Money";
import { ACCOUNT_TILES, describeAccountSource } from "./accountAppearance";
import LedgerRow from "./LedgerRow";

/** A connection problem replaces `note`. */
export default function AccountRow({ account, scope, note, needsReconnect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, sharePct } = account;
  const description =
    sharePct < 100
      ? t(scope.partner ? "money.accounts.share" : "money.accounts.yourShare", { sharePct })
      : describeAccountSource(t, account);
  const problemText = needsReconnect
    ? t("money.accounts.needsReconnect")
    : isDisconnectedAccount(account) && t("money.accounts.disconnected");
  return (
    <LedgerRow
      {...ACCOUNT_TILES[account.type]}
      title={account.name}
      detail={description}
      note={problemText || note}
      noteColor={problemText ? "warning" : "textSecondary"}
      trailing={<Money amount={getOwnedBalance(account)} currency={account.currency} />}
      onPress={() => navigation.navigate("Account", { accountId: id, ownerId: scope.ownerId })}
    />
  );
}
