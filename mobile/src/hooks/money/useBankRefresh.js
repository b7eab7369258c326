import { useState } from "react";
import { requestBankRefresh } from "../../services/connectionService";
import useAction from "../useAction";

/** Returns a `refreshable` that syncs the member's banks, then refetches resource. */
export default function useBankRefresh(resource, scope) {
  const syncAction = useAction(requestBankRefresh);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData() {
    setIsRefreshing(true);
    if (!scope.partner) await syncAction.runAction();
    await resource.refreshData();
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshData };
}
