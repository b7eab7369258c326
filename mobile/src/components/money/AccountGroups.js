import { ACCOUNT_OWNERS, groupItems } from "@bideworth/domain/money";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { formatInstant } from "../../utils/dates";
import Card from "../ui/Card";
import Inline from "../ui/Inline";
import Money from "../ui/Money";
import Text from "../ui/Text";
import AccountRow from "./AccountRow";

/** One card per owner tag, under its subtotal. Each row shows its status or the age of its balance. */
export default function AccountGroups({ overview, scope }) {
  const { t } = useTranslation();
  const { accounts, subtotals, currency, excludedAccountIds, connections = [] } = overview;

  const needsReconnect = ({ connectionId }) =>
    connections.some(({ id, status }) => id === connectionId && status === "needs_reconnect");

  const accountsByOwner = groupItems(accounts, (account) => account.owner);
  return ACCOUNT_OWNERS.filter((owner) => accountsByOwner.has(owner)).map((owner) => {
    const subtotal = subtotals.find(({ key }) => key === owner);
    return (
      <Fragment key={owner}>
        <Inline isSpread style={styles.heading}>
          <Text role="heading" variant="link" color="secondary">
            {scope.getOwnerLabel(owner)}
          </Text>
          {subtotal && (
            <Money variant="link" color="secondary" amount={subtotal.total} currency={currency} />
          )}
        </Inline>
        <Card isGroup>
          {accountsByOwner.get(owner).map((account) => (
            <AccountRow
              key={account.id}
              account={account}
              scope={scope}
              note={t("money.accounts.updated", { time: formatInstant(account.balanceUpdatedAt) })}
              isExcluded={excludedAccountIds.includes(account.id)}
              needsReconnect={needsReconnect(account)}
            />
          ))}
        </Card>
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  heading: { marginTop: 4, marginBottom: -4, paddingHorizontal: 4 },
});
