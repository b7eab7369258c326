import { memo } from "react";
import useMessage from "../../hooks/advisor/useMessage";
import ChatBubble from "../chat/ChatBubble";
import ChatFile from "../chat/ChatFile";
import VoiceNote from "../chat/VoiceNote";
import MessageFailure from "./MessageFailure";
import MessageStatus from "./MessageStatus";
import MessageText from "./MessageText";

function MessageBubble({ message }) {
  const { uploadPercent, loadUri, openUrl, canRetry, retrySending, discardMessage } =
    useMessage(message);
  const { kind, state, durationSec, waveform } = message;
  const { name = message.fileName, mimeType, sizeBytes } = message.file ?? message;
  const isOwn = message.senderRole === "member";

  return (
    <>
      <ChatBubble isOwn={isOwn}>
        {kind === "text" && <MessageText text={message.body} isOwn={isOwn} onOpenUrl={openUrl} />}
        {kind === "voice" && (
          <VoiceNote
            durationSec={durationSec}
            waveform={waveform}
            isOwn={isOwn}
            loadUri={loadUri}
          />
        )}
        {kind === "file" && (
          <ChatFile
            // The queued copy is deleted after the upload, so the preview must load again.
            key={message.mediaUrl}
            name={name}
            mimeType={mimeType}
            sizeBytes={sizeBytes}
            isOwn={isOwn}
            loadUri={loadUri}
          />
        )}
      </ChatBubble>
      {state === "failed" ? (
        <MessageFailure
          error={message.error}
          canRetry={canRetry}
          onRetry={retrySending}
          onDiscard={discardMessage}
        />
      ) : (
        <MessageStatus message={message} uploadPercent={uploadPercent} />
      )}
    </>
  );
}

export default memo(MessageBubble);
