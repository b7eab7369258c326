import { SHARES_RESOURCE } from "../../services/shareService";
import useResource from "../useResource";

export default function useShares() {
  const resource = useResource(SHARES_RESOURCE);
  const { given = [], received = [] } = resource.data ?? {};
  return {
    resource,
    givenShares: given,
    invites: received.filter(({ status }) => status === "invited"),
    partnerShares: received.filter(({ status }) => status === "active"),
  };
}
