import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useAmountMask from "../../hooks/chat/useAmountMask";
import IconTile from "../ui/IconTile";
import Text from "../ui/Text";

const APPEARANCES = {
  open: { icon: "clipboard", tone: "info" },
  done: { icon: "clipboard", tone: "success" },
  requested: { icon: "document-text", tone: "primary" },
  rejected: { icon: "alert-circle", tone: "danger" },
  uploaded: { icon: "document-text", tone: "success" },
  reviewed: { icon: "document-text", tone: "success" },
};

/** A task's tile, full title and state, followed by children. Unlike Row, it never truncates. */
export default function TaskSummary({ task, isDone = task.status === "done", children }) {
  const { t } = useTranslation();
  const maskText = useAmountMask();
  const state = task.documentStatus ?? (isDone ? "done" : "open");
  return (
    <View style={styles.summary}>
      <IconTile {...APPEARANCES[state]} />
      <View style={styles.texts}>
        <Text
          variant="rowTitle"
          color={isDone ? "textSecondary" : "text"}
          style={isDone && styles.done}
        >
          {maskText(task.title)}
        </Text>
        <Text variant="detail">
          {maskText(t(`advisor.tasks.states.${state}`, { reason: task.rejectionReason }))}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 8,
  },
  texts: { flex: 1, gap: 1 },
  done: { textDecorationLine: "line-through" },
});
