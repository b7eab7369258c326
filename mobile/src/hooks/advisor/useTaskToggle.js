import { useState } from "react";
import { saveTaskStatus } from "../../services/advisorService";
import useAction from "../useAction";

/** Shows the new status at once, until the server's copy of task arrives or the save fails. */
export default function useTaskToggle(task) {
  const [change, setChange] = useState(null);
  const isDone = (change?.task === task ? change.status : task.status) === "done";

  const { runAction } = useAction(async () => {
    const status = isDone ? "open" : "done";
    setChange({ task, status });
    try {
      await saveTaskStatus(task.id, status);
    } catch (error) {
      setChange(change);
      throw error;
    }
  });

  return { isDone, toggleTask: runAction };
}
