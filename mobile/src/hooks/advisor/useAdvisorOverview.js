import { ADVISOR_RESOURCE } from "../../services/advisorService";
import useResource from "../useResource";

/** `activeLink` is null when the member has no advisor or has ended the link. */
export default function useAdvisorOverview() {
  const resource = useResource(ADVISOR_RESOURCE);
  const link = resource.data?.link;
  return { resource, activeLink: link?.status === "accepted" ? link : null };
}
