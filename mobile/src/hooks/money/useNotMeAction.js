import { useState } from "react";
import { deleteTransactionAction } from "../../services/transactionService";
import useAction from "../useAction";

export default function useNotMeAction(transactionId) {
  const [isDone, setIsDone] = useState(false);
  const finishAction = useAction(() => deleteTransactionAction(transactionId));

  async function markDone() {
    setIsDone(true);
    setIsDone(await finishAction.runAction());
  }

  return { isDone, markDone };
}
