import { useNavigation } from "@react-navigation/native";
import { endAdvisorLink } from "../../services/advisorService";
import useAction from "../useAction";
import useDisclosure from "../useDisclosure";
import useAdvisorOverview from "./useAdvisorOverview";

export default function useAdvisorProfile() {
  const navigation = useNavigation();
  const overview = useAdvisorOverview();
  const endDisclosure = useDisclosure();
  const endAction = useAction(endAdvisorLink);
  return {
    ...overview,
    endDisclosure,
    endAction,
    openThread: () => navigation.popTo("Tabs", { screen: "Advisor" }),
  };
}
