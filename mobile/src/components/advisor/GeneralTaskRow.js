import useTaskToggle from "../../hooks/advisor/useTaskToggle";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import TaskSummary from "./TaskSummary";

export default function GeneralTaskRow({ task }) {
  const { isDone, toggleTask } = useTaskToggle(task);
  return (
    <Touchable role="checkbox" aria-checked={isDone} onPress={toggleTask}>
      <TaskSummary task={task} isDone={isDone}>
        <Icon
          name={isDone ? "checkmark-circle" : "ellipse-outline"}
          size={26}
          color={isDone ? "success" : "fieldBorder"}
        />
      </TaskSummary>
    </Touchable>
  );
}
