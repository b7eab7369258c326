import { ACCOUNT_OWNERS } from "@bideworth/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import AccountRow from "../money/AccountRow";
import NoAccountsMessage from "../money/NoAccountsMessage";
import OwnerFilter from "../money/OwnerFilter";
import Card from "../ui/Card";
import Row from "../ui/Row";
import SectionTitle from "../ui/SectionTitle";
import Text from "../ui/Text";

export default function AccountsSection({ accounts, hiddenAccountCount = 0, scope }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (accounts.length === 0 && hiddenAccountCount === 0 && !scope.ownerFilter) {
    return <NoAccountsMessage partner={scope.partner} />;
  }

  const sortedAccounts = ACCOUNT_OWNERS.flatMap((owner) =>
    accounts.filter((account) => account.owner === owner),
  );
  return (
    <>
      <SectionTitle
        title={t("money.accounts.title")}
        link={{
          label: t("common.seeAll"),
          "aria-label": t("home.seeAllAccounts"),
          onPress: () => navigation.navigate("Accounts", { ownerId: scope.ownerId }),
        }}
      />
      <OwnerFilter scope={scope} />
      <Card isGroup>
        {sortedAccounts.map((account) => (
          <AccountRow
            key={account.id}
            account={account}
            scope={scope}
            note={account.owner !== "me" && scope.getOwnerLabel(account.owner)}
          />
        ))}
        {accounts.length === 0 && <Row title={t("home.noOwnerAccounts")} />}
      </Card>
      {hiddenAccountCount > 0 && (
        <Text variant="detail">{t("home.hiddenAccounts", { count: hiddenAccountCount })}</Text>
      )}
    </>
  );
}
