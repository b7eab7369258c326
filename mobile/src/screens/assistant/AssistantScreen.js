import { useTranslation } from "react-i18next";
import AssistantThread from "../../components/assistant/AssistantThread";
import QuestionComposer from "../../components/assistant/QuestionComposer";
import SuggestedQuestions from "../../components/assistant/SuggestedQuestions";
import LockedFeature from "../../components/plans/LockedFeature";
import ConfirmSheet from "../../components/ui/ConfirmSheet";
import IconButton from "../../components/ui/IconButton";
import ResourceView from "../../components/ui/ResourceView";
import Screen from "../../components/ui/Screen";
import StateMessage from "../../components/ui/StateMessage";
import useAssistant from "../../hooks/assistant/useAssistant";

// The tip is about the mic. A tipName that has no locale text hides it.
const NO_TIP = "none";
const THREAD_SUGGESTION_COUNT = 2;

export default function AssistantScreen() {
  const { t } = useTranslation();
  const {
    resource,
    hasAssistant,
    hasTurns,
    showsThread,
    canAsk,
    listRef,
    composer,
    clearDisclosure,
    clearAction,
    olderPageAction,
  } = useAssistant();
  const conversation = resource.data;

  if (!conversation || (!hasAssistant && !hasTurns)) {
    return (
      <Screen title={t("assistant.title")} tipName={NO_TIP}>
        {hasAssistant ? (
          <ResourceView resource={resource} />
        ) : (
          <LockedFeature feature="assistant" />
        )}
      </Screen>
    );
  }

  const { quota, suggestions, isVoiceAvailable } = conversation;
  const quotaText =
    quota.limit === null
      ? t("assistant.unlimited")
      : t("assistant.questionsLeft", { count: quota.remainingCount });
  const suggestionList = canAsk && !composer.hasDraft && (
    <SuggestedQuestions
      questions={showsThread ? suggestions.slice(0, THREAD_SUGGESTION_COUNT) : suggestions}
      onSelect={composer.sendSuggestion}
    />
  );

  return (
    <Screen
      title={t("assistant.title")}
      subtitle={hasAssistant && quotaText}
      tipName={isVoiceAvailable && canAsk ? undefined : NO_TIP}
      hasOwnScroll={showsThread}
      actions={
        hasTurns && (
          <IconButton
            icon="trash-outline"
            isOutlined
            label={t("assistant.clear.label")}
            onPress={clearDisclosure.onOpen}
          />
        )
      }
      footer={
        <QuestionComposer
          resource={resource}
          composer={composer}
          hasAssistant={hasAssistant}
          canAsk={canAsk}
        />
      }
    >
      {showsThread ? (
        <AssistantThread
          listRef={listRef}
          conversation={conversation}
          pendingQuestion={composer.pendingQuestion}
          suggestionList={suggestionList}
          olderPageAction={olderPageAction}
        />
      ) : (
        <>
          <StateMessage
            icon="sparkles"
            tone="secondary"
            title={t("assistant.welcome.title")}
            text={t("assistant.welcome.text")}
          />
          {suggestionList}
        </>
      )}
      <ConfirmSheet
        disclosure={clearDisclosure}
        title={t("assistant.clear.title")}
        text={t("assistant.clear.text")}
        confirmLabel={t("assistant.clear.confirm")}
        isDestructive
        isPending={clearAction.isPending}
        onConfirm={clearAction.runAction}
      />
    </Screen>
  );
}
