import { NET_WORTH_RESOURCE } from "../../services/accountService";
import { HOME_RESOURCE } from "../../services/homeService";
import { selectPartner, useMoneyScopeStore } from "../../stores/moneyScopeStore";
import useBankRefresh from "../money/useBankRefresh";
import useMoneyResource from "../money/useMoneyResource";
import useMoneyScope from "../money/useMoneyScope";
import useShares from "../sharing/useShares";

export default function useHome() {
  const ownerId = useMoneyScopeStore((state) => state.partner?.id);
  const scope = useMoneyScope({ ownerId, keepsOwnerFilter: true });
  const resource = useMoneyResource(HOME_RESOURCE, scope);
  const reportResource = useMoneyResource(NET_WORTH_RESOURCE, scope, { range: "quarter" });
  const { invites, partnerShares } = useShares();
  return {
    scope,
    resource,
    refreshable: useBankRefresh(resource, scope),
    history: reportResource.data?.history ?? [],
    partnerInvites: invites,
    partners: partnerShares.map(({ ownerId, ownerName }) => ({ id: ownerId, name: ownerName })),
    selectPartner,
  };
}
