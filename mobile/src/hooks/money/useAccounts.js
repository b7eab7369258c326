import { ACCOUNTS_RESOURCE } from "../../services/accountService";
import useResource from "../useResource";

export default function useAccounts() {
  const resource = useResource(ACCOUNTS_RESOURCE);
  const expiredConnections =
    resource.data?.connections.filter(({ status }) => status === "needs_reconnect") ?? [];
  return { resource, expiredConnections };
}
