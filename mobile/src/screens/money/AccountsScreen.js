import { useTranslation } from "react-i18next";
import AccountRow from "../../components/money/AccountRow";
import NoAccountsMessage from "../../components/money/NoAccountsMessage";
import ReconnectRow from "../../components/money/ReconnectRow";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import useAccounts from "../../hooks/money/useAccounts";

export default function AccountsScreen({ navigation }) {
  const { t } = useTranslation();
  const { resource, expiredConnections } = useAccounts();

  return (
    <Screen title={t("money.accounts.title")} refreshable={resource}>
      <ResourceView resource={resource}>
        {({ accounts }) =>
          accounts.length === 0 ? (
            <NoAccountsMessage />
          ) : (
            <>
              {expiredConnections.map((connection) => (
                <Card key={connection.id} isGroup>
                  <ReconnectRow connection={connection} />
                </Card>
              ))}
              <Card isGroup>
                {accounts.map((account) => (
                  <AccountRow
                    key={account.id}
                    account={account}
                    onPress={
                      account.connectionId
                        ? undefined
                        : () => navigation.navigate("ManualAccount", { account })
                    }
                  />
                ))}
              </Card>
              <Button
                icon="link"
                label={t("money.connect.title")}
                onPress={() => navigation.navigate("ConnectBank")}
              />
              <Button
                variant="tinted"
                icon="add"
                label={t("money.manual.open")}
                onPress={() => navigation.navigate("ManualAccount")}
              />
            </>
          )
        }
      </ResourceView>
    </Screen>
  );
}
