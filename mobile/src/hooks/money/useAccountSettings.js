import { useNavigation } from "@react-navigation/native";
import { deleteAccount, deleteMerge, saveAccountChanges } from "../../services/accountService";
import useAction from "../useAction";
import useDisclosure from "../useDisclosure";

export default function useAccountSettings(accountId) {
  const navigation = useNavigation();

  async function removeAccount() {
    await deleteAccount(accountId);
    navigation.goBack();
  }

  return {
    changeAction: useAction((changes) => saveAccountChanges(accountId, changes)),
    undoMergeAction: useAction(() => deleteMerge(accountId)),
    deleteAction: useAction(removeAccount),
    deleteDisclosure: useDisclosure(),
  };
}
