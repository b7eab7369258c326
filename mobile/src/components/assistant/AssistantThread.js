import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ChatList from "../chat/ChatList";
import LinkButton from "../ui/LinkButton";
import AnswerBubble from "./AnswerBubble";
import PendingTurn from "./PendingTurn";
import QuestionBubble from "./QuestionBubble";

/** suggestionList is shown again under a last answer that declined. */
export default function AssistantThread({
  listRef,
  conversation,
  pendingQuestion,
  suggestionList,
  olderPageAction,
}) {
  const { t } = useTranslation();
  const entries = conversation.turns.map((turn) => ({
    key: turn.id,
    timestamp: turn.createdAt,
    turn,
  }));
  if (pendingQuestion) entries.push({ key: "pending", timestamp: pendingQuestion.createdAtMs });

  function renderEntry({ key, turn }) {
    return (
      <View style={styles.turn}>
        {turn ? (
          <>
            <QuestionBubble question={turn.question} />
            <AnswerBubble answer={turn.answer} />
            {turn.answer.isDeclined && key === entries.at(-1).key && suggestionList}
          </>
        ) : (
          <PendingTurn question={pendingQuestion} />
        )}
      </View>
    );
  }

  const header = conversation.hasOlderTurns ? (
    <LinkButton
      label={t("assistant.loadOlder")}
      disabled={olderPageAction.isPending}
      onPress={olderPageAction.runAction}
    />
  ) : null;
  return <ChatList ref={listRef} entries={entries} renderEntry={renderEntry} header={header} />;
}

const styles = StyleSheet.create({ turn: { gap: 8, paddingBottom: 6 } });
