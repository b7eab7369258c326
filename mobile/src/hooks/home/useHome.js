import { useState } from "react";
import { HOME_RESOURCE } from "../../services/homeService";
import useCurrentUser from "../useCurrentUser";
import useResource from "../useResource";

export default function useHome() {
  const user = useCurrentUser();
  const [ownerFilter, setOwnerFilter] = useState(undefined);
  const resource = useResource(HOME_RESOURCE, { owner: ownerFilter });
  return { resource, ownerName: user.displayName, ownerFilter, setOwnerFilter };
}
