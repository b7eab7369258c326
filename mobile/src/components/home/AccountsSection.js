import { ACCOUNT_OWNERS } from "@bideworth/domain/money";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import AccountRow from "../money/AccountRow";
import NoAccountsMessage from "../money/NoAccountsMessage";
import Card from "../ui/Card";
import ChipGroup from "../ui/ChipGroup";
import Row from "../ui/Row";
import SectionTitle from "../ui/SectionTitle";

export default function AccountsSection({ accounts, ownerFilter, onOwnerFilterChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (accounts.length === 0 && !ownerFilter) return <NoAccountsMessage />;

  const ownerOptions = [undefined, ...ACCOUNT_OWNERS].map((owner) => ({
    value: owner,
    label: t(`money.owners.${owner ?? "all"}`),
  }));
  return (
    <>
      <SectionTitle
        title={t("money.accounts.title")}
        link={{
          label: t("common.seeAll"),
          "aria-label": t("home.seeAllAccounts"),
          onPress: () => navigation.navigate("Accounts"),
        }}
      />
      <ChipGroup
        label={t("money.owner")}
        options={ownerOptions}
        value={ownerFilter}
        onChange={onOwnerFilterChange}
      />
      <Card isGroup>
        {accounts.map((account) => (
          <AccountRow key={account.id} account={account} />
        ))}
        {accounts.length === 0 && <Row title={t("home.noOwnerAccounts")} />}
      </Card>
    </>
  );
}
