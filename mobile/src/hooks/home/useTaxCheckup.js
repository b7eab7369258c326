import { HOME_RESOURCE } from "../../services/homeService";
import useResource from "../useResource";

/** The checkup is always the member's own, whoever Home is showing. */
export default function useTaxCheckup() {
  return { resource: useResource(HOME_RESOURCE) };
}
