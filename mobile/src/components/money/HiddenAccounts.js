import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import AccountRow from "./AccountRow";

export default function HiddenAccounts({ accounts, scope }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (accounts.length === 0) return null;

  return (
    <Card isGroup>
      <Row
        icon="eye-off"
        tone="info"
        title={t("money.accounts.hidden", { count: accounts.length })}
        trailing={
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="textSecondary" />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        accounts.map((account) => <AccountRow key={account.id} account={account} scope={scope} />)}
    </Card>
  );
}
