import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import useMessageComposer from "../../hooks/advisor/useMessageComposer";
import useFeature from "../../hooks/plans/useFeature";
import ChatInput from "../chat/ChatInput";
import ErrorText from "../ui/ErrorText";
import Notice from "../ui/Notice";
import AttachmentSheet from "../vault/AttachmentSheet";

/** The thread's input, or the reason why the member cannot write. */
export default function MessageComposer({ link }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasMessaging = useFeature("advisor");
  const composer = useMessageComposer(link.threadId);

  if (link.status === "ended") {
    return (
      <Notice
        icon="lock-closed"
        title={t("advisor.thread.ended.title")}
        text={t("advisor.thread.ended.text", { name: link.advisor.displayName })}
        link={{
          label: t("advisor.thread.ended.link"),
          onPress: () => navigation.navigate("AdvisorProfile"),
        }}
      />
    );
  }
  if (!hasMessaging) {
    return (
      <Notice
        icon="diamond"
        tone="secondary"
        title={t("advisor.thread.locked.title")}
        text={t("advisor.thread.locked.text")}
        link={{
          label: t("plans.seePlans"),
          onPress: () => navigation.navigate("Plans", { feature: "advisor" }),
        }}
      />
    );
  }
  return (
    <>
      {composer.excessLength > 0 && (
        <ErrorText text={t("advisor.thread.tooLong", { count: composer.excessLength })} />
      )}
      <ChatInput
        value={composer.draft}
        placeholder={t("advisor.thread.placeholder")}
        onChangeText={composer.setDraft}
        onSend={composer.sendDraft}
        onSendVoice={composer.sendVoiceNote}
        onAttach={composer.attachmentDisclosure.onOpen}
      />
      <AttachmentSheet disclosure={composer.attachmentDisclosure} onPick={composer.sendFile} />
    </>
  );
}
