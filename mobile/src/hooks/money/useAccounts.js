import { ACCOUNTS_RESOURCE } from "../../services/accountService";
import useDisclosure from "../useDisclosure";
import useBankRefresh from "./useBankRefresh";
import useMoneyResource from "./useMoneyResource";
import useMoneyScope from "./useMoneyScope";

export default function useAccounts(scopeParams) {
  const scope = useMoneyScope(scopeParams);
  const resource = useMoneyResource(ACCOUNTS_RESOURCE, scope);
  return {
    scope,
    resource,
    refreshable: useBankRefresh(resource, scope),
    addDisclosure: useDisclosure(),
  };
}
