import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { GUTTER, MIN_TARGET_SIZE } from "../../constants/layout";
import useThread from "../../hooks/advisor/useThread";
import useThemeColors from "../../hooks/useThemeColors";
import ChatList from "../chat/ChatList";
import LinkButton from "../ui/LinkButton";
import ResourceStatus from "../ui/ResourceStatus";
import StateMessage from "../ui/StateMessage";
import MessageBubble from "./MessageBubble";
import TaskBubble from "./TaskBubble";

function renderEntry({ message, task }) {
  return message ? <MessageBubble message={message} /> : <TaskBubble task={task} />;
}

export default function ThreadMessages({ resource }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { listRef, entries, isLoading, hasOlderMessages, loadsOlderOnScroll, loadOlderMessages } =
    useThread(resource);

  function renderHeader() {
    if (isLoading) {
      return (
        <ActivityIndicator
          aria-label={t("common.loading")}
          color={colors.primary}
          style={styles.spinner}
        />
      );
    }
    if (hasOlderMessages) {
      return <LinkButton label={t("advisor.thread.loadOlder")} onPress={loadOlderMessages} />;
    }
    if (entries.length > 0) return null;
    return (
      <StateMessage
        icon="chatbubbles"
        title={t("advisor.thread.empty.title")}
        text={t("advisor.thread.empty.text")}
      />
    );
  }

  return (
    <>
      <View style={styles.status}>
        <ResourceStatus resource={resource} />
      </View>
      <ChatList
        ref={listRef}
        entries={entries}
        renderEntry={renderEntry}
        header={renderHeader()}
        onLoadOlder={loadsOlderOnScroll ? loadOlderMessages : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: GUTTER },
  spinner: { height: MIN_TARGET_SIZE },
});
