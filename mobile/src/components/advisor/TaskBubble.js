import { StyleSheet } from "react-native";
import useThemeColors from "../../hooks/useThemeColors";
import ChatBubble from "../chat/ChatBubble";
import DocumentRequestRow from "./DocumentRequestRow";
import TaskRow from "./TaskRow";

export default function TaskBubble({ task }) {
  const colors = useThemeColors();
  if (task.kind === "document_request" && task.status === "open") {
    const colorStyle = { backgroundColor: colors.primaryTint, borderColor: colors.primary };
    return (
      <ChatBubble style={[styles.bubble, styles.request, colorStyle]}>
        <DocumentRequestRow task={task} isProminent />
      </ChatBubble>
    );
  }
  return (
    <ChatBubble style={styles.bubble}>
      <TaskRow task={task} />
    </ChatBubble>
  );
}

const styles = StyleSheet.create({
  bubble: { width: "80%", paddingHorizontal: 13, paddingVertical: 4 },
  request: { borderStyle: "dashed", borderTopLeftRadius: 20 },
});
