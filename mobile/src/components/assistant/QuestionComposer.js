import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { formatShortDate } from "../../utils/dates";
import { showErrorToast } from "../../utils/toasts";
import ChatInput from "../chat/ChatInput";
import ErrorText from "../ui/ErrorText";
import Notice from "../ui/Notice";
import AttachmentSheet from "../vault/AttachmentSheet";
import DraftMedia from "./DraftMedia";

function showVoiceUnavailable() {
  showErrorToast({ code: "voice_not_configured" });
}

function UnavailableNotice({ resource, hasAssistant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (hasAssistant && resource.isOffline) {
    return (
      <Notice
        icon="cloud-offline"
        title={t("assistant.offline.title")}
        text={t("assistant.offline.text")}
        link={{ label: t("common.retry"), onPress: resource.refreshData }}
      />
    );
  }

  const { limit, resetDate } = resource.data.quota;
  const keyPrefix = hasAssistant ? "assistant.usedUp" : "assistant.locked";
  const planParams = hasAssistant ? undefined : { feature: "assistant" };
  return (
    <Notice
      icon="diamond"
      tone="secondary"
      title={t(`${keyPrefix}.title`)}
      text={t(`${keyPrefix}.text`, { limit, date: formatShortDate(resetDate) })}
      link={{ label: t("plans.seePlans"), onPress: () => navigation.navigate("Plans", planParams) }}
    />
  );
}

export default function QuestionComposer({ resource, composer, hasAssistant, canAsk }) {
  const { t } = useTranslation();
  const { draft, excessLength, attachmentDisclosure } = composer;
  const errorText =
    excessLength > 0 ? t("assistant.tooLong", { count: excessLength }) : composer.errorText;

  return (
    <>
      {!canAsk && <UnavailableNotice resource={resource} hasAssistant={hasAssistant} />}
      {canAsk && Boolean(errorText) && <ErrorText text={errorText} />}
      {draft.media && <DraftMedia media={draft.media} onRemove={composer.removeMedia} />}
      <ChatInput
        value={draft.text}
        placeholder={t("assistant.placeholder")}
        canSend={composer.hasDraft}
        disabled={!canAsk || composer.pendingQuestion !== null}
        onChangeText={composer.setText}
        onSend={composer.sendDraft}
        onSendVoice={composer.sendClip}
        onVoiceUnavailable={resource.data.isVoiceAvailable ? undefined : showVoiceUnavailable}
        onAttach={attachmentDisclosure.onOpen}
      />
      <AttachmentSheet disclosure={attachmentDisclosure} onPick={composer.attachFile} />
    </>
  );
}
