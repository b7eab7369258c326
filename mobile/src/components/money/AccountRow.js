import { getOwnedBalance } from "@bideworth/domain/money";
import { useTranslation } from "react-i18next";
import Money from "../ui/Money";
import Row from "../ui/Row";

const TILES_BY_TYPE = {
  current: { icon: "wallet", tone: "secondary" },
  savings: { icon: "cash", tone: "info" },
  investment: { icon: "trending-up", tone: "success" },
  property: { icon: "home", tone: "success" },
  card: { icon: "card", tone: "primary" },
  loan: { icon: "document-text", tone: "warning" },
};

export default function AccountRow({ account, onPress }) {
  const { t } = useTranslation();
  const details = [
    account.institutionName ?? t(`money.types.${account.type}`),
    account.lastFour,
    account.owner !== "me" && t(`money.owners.${account.owner}`),
  ];
  return (
    <Row
      {...TILES_BY_TYPE[account.type]}
      title={account.name}
      detail={details.filter(Boolean).join(" · ")}
      trailing={<Money amount={getOwnedBalance(account)} currency={account.currency} />}
      onPress={onPress}
    />
  );
}
