import { useState } from "react";
import { useTranslation } from "react-i18next";
import { undoStatementImport } from "../../services/statementService";
import { showSuccessToast } from "../../utils/toasts";
import useAction from "../useAction";
import useDisclosure from "../useDisclosure";

/** Holds the state of the confirmation sheet that `requestUndo(statementImport)` opens. */
export default function useStatementUndo(onUndone) {
  const { t } = useTranslation();
  const [statementImport, setStatementImport] = useState(null);
  const disclosure = useDisclosure();

  async function undoImport() {
    const { removedCount } = await undoStatementImport(statementImport.id);
    showSuccessToast(t("statements.undo.done", { count: removedCount }));
    onUndone();
  }

  function requestUndo(selectedImport) {
    setStatementImport(selectedImport);
    disclosure.onOpen();
  }

  return { statementImport, disclosure, requestUndo, action: useAction(undoImport) };
}
