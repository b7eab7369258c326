import { getOwnedBalance, isDisconnectedAccount } from "@bideworth/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Money from "../ui/Money";
import Row from "../ui/Row";
import { ACCOUNT_TILES, describeAccountSource } from "./accountAppearance";

export default function AccountRow({ account, scope, note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, sharePct } = account;
  const description =
    sharePct < 100
      ? t(scope.partner ? "money.accounts.share" : "money.accounts.yourShare", { sharePct })
      : describeAccountSource(t, account);
  const status = isDisconnectedAccount(account) && t("money.accounts.disconnected");
  return (
    <Row
      {...ACCOUNT_TILES[account.type]}
      title={account.name}
      detail={[description, status, note].filter(Boolean).join(" · ")}
      trailing={<Money amount={getOwnedBalance(account)} currency={account.currency} />}
      onPress={() => navigation.navigate("Account", { accountId: id, ownerId: scope.ownerId })}
    />
  );
}
