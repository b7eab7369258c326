import { useTranslation } from "react-i18next";
import AccountGroups from "../../components/money/AccountGroups";
import AddMoneyRows from "../../components/money/AddMoneyRows";
import BankRow from "../../components/money/BankRow";
import ConnectionProblem from "../../components/money/ConnectionProblem";
import DuplicateQuestion from "../../components/money/DuplicateQuestion";
import EmptyAccountList from "../../components/money/EmptyAccountList";
import HiddenAccounts from "../../components/money/HiddenAccounts";
import OwnerFilter from "../../components/money/OwnerFilter";
import Card from "../../components/ui/Card";
import IconButton from "../../components/ui/IconButton";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import SectionTitle from "../../components/ui/SectionTitle";
import Sheet from "../../components/ui/Sheet";
import useAccounts from "../../hooks/money/useAccounts";

export default function AccountsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { scope, resource, refreshable, addDisclosure } = useAccounts(route.params);
  // A partner's response has only the accounts.
  const { duplicates = [], connections = [], hiddenAccounts = [] } = resource.data ?? {};

  function openAddRoute(routeName) {
    addDisclosure.onClose();
    navigation.navigate(routeName);
  }

  return (
    <Screen
      title={t("money.accounts.title")}
      subtitle={scope.title}
      actions={
        !scope.partner && (
          <IconButton icon="add" label={t("money.accounts.add")} onPress={addDisclosure.onOpen} />
        )
      }
      refreshable={refreshable}
    >
      <ResourceView resource={resource} />
      {duplicates.length > 0 && (
        <DuplicateQuestion key={duplicates[0].account.id} duplicate={duplicates[0]} />
      )}
      {connections.map((connection) => (
        <ConnectionProblem key={connection.id} connection={connection} />
      ))}
      <OwnerFilter scope={scope} />
      {resource.data && <AccountGroups overview={resource.data} scope={scope} />}
      {resource.data?.accounts.length === 0 && <EmptyAccountList scope={scope} />}
      <HiddenAccounts accounts={hiddenAccounts} scope={scope} />
      {connections.length > 0 && (
        <>
          <SectionTitle title={t("money.accounts.banks")} />
          <Card isGroup>
            {connections.map((connection) => (
              <BankRow key={connection.id} connection={connection} />
            ))}
          </Card>
        </>
      )}
      {!scope.partner && (
        <>
          <SectionTitle title={t("money.accounts.addTitle")} />
          <AddMoneyRows onSelect={openAddRoute} />
        </>
      )}
      <Sheet disclosure={addDisclosure} title={t("money.accounts.addTitle")}>
        <AddMoneyRows onSelect={openAddRoute} />
      </Sheet>
    </Screen>
  );
}
