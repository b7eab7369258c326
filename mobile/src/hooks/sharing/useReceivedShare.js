import { useNavigation } from "@react-navigation/native";
import { acceptShare, deleteShare } from "../../services/shareService";
import { selectPartner } from "../../stores/moneyScopeStore";
import useAction from "../useAction";
import useDisclosure from "../useDisclosure";
import useDisplayNameField from "./useDisplayNameField";

export default function useReceivedShare({ id, ownerId, ownerName }) {
  const navigation = useNavigation();
  const nameField = useDisplayNameField();

  async function acceptInvite() {
    await nameField.saveIfNeeded();
    await acceptShare(id);
  }

  function openPartnerView() {
    selectPartner({ id: ownerId, name: ownerName });
    navigation.popTo("Tabs", { screen: "Home" });
  }

  return {
    nameField,
    openPartnerView,
    menuDisclosure: useDisclosure(),
    acceptAction: useAction(acceptInvite),
    endAction: useAction(() => deleteShare(id)),
  };
}
