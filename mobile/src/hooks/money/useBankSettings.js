import { deleteConnection, requestBankRefresh } from "../../services/connectionService";
import useAction from "../useAction";
import useDisclosure from "../useDisclosure";

export default function useBankSettings(connectionId) {
  return {
    menuDisclosure: useDisclosure(),
    disconnectDisclosure: useDisclosure(),
    refreshAction: useAction(requestBankRefresh),
    disconnectAction: useAction(() => deleteConnection(connectionId)),
  };
}
