import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useAttachmentUri from "../../hooks/assistant/useAttachmentUri";
import ChatBubble from "../chat/ChatBubble";
import ChatFile from "../chat/ChatFile";
import ChatText from "../chat/ChatText";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

function QuestionBubble({ question: { text, isSpoken, attachment } }) {
  const { t } = useTranslation();
  const loadUri = useAttachmentUri(attachment);
  return (
    <ChatBubble isOwn>
      {isSpoken && (
        <View style={styles.spoken}>
          <Icon name="mic" size={14} color="onPrimary" />
          <Text variant="caption" color="onPrimary">
            {t(text ? "assistant.spoken" : "assistant.recording")}
          </Text>
        </View>
      )}
      {attachment && (
        <ChatFile
          name={attachment.fileName}
          mimeType={attachment.mimeType}
          sizeBytes={attachment.sizeBytes}
          isOwn
          loadUri={loadUri}
        />
      )}
      {Boolean(text) && <ChatText text={text} isOwn />}
    </ChatBubble>
  );
}

export default memo(QuestionBubble);

const styles = StyleSheet.create({
  spoken: { flexDirection: "row", alignItems: "center", gap: 4 },
});
