import { useTranslation } from "react-i18next";
import StateMessage from "../ui/StateMessage";

export default function EmptyAccountList({ scope: { ownerFilter, partner, getOwnerLabel } }) {
  const { t } = useTranslation();
  if (!ownerFilter) return <StateMessage icon="wallet" title={t("money.accounts.none")} />;
  return (
    <StateMessage
      icon="wallet"
      title={t("money.accounts.noneForOwner", { owner: getOwnerLabel(ownerFilter) })}
      text={!partner && t("money.accounts.noneForOwnerText")}
    />
  );
}
