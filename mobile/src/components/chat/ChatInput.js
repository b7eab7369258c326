import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, useWindowDimensions, View } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/layout";
import useRecordGesture from "../../hooks/chat/useRecordGesture";
import useVoiceRecorder from "../../hooks/chat/useVoiceRecorder";
import useThemeColors from "../../hooks/useThemeColors";
import IconButton from "../ui/IconButton";
import MicrophoneSheet from "./MicrophoneSheet";
import RecordingStatus from "./RecordingStatus";

const LINE_HEIGHT = 20;
const VERTICAL_PADDING = 12;

/**
 * The capsule for a Screen's footer. Its round button sends when canSend is true, and otherwise
 * records: while held, or from one tap to the next. onSendVoice gets `{ file, durationSec, waveform }`.
 * With onVoiceUnavailable, the mic calls it instead of recording.
 */
export default function ChatInput({
  value,
  placeholder,
  canSend = value.trim() !== "",
  disabled = false,
  onChangeText,
  onSend,
  onSendVoice,
  onVoiceUnavailable,
  onAttach,
}) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const recorder = useVoiceRecorder(onSendVoice);
  const gesture = useRecordGesture(recorder);
  const { fontScale } = useWindowDimensions();
  // An empty field is one line high, whatever it held before. With text, it grows by itself.
  const height = value === "" ? LINE_HEIGHT * fontScale + 2 * VERTICAL_PADDING : undefined;

  function getButtonProps() {
    if (recorder.isRecording && !gesture.isHeld) {
      return {
        icon: "arrow-up",
        label: t("chat.recording.send"),
        onPress: recorder.finishRecording,
      };
    }
    if (canSend) return { icon: "arrow-up", label: t("chat.send"), onPress: onSend };
    const micProps = { icon: "mic", label: t("chat.recording.start") };
    if (onVoiceUnavailable) return { ...micProps, onPress: onVoiceUnavailable };
    return { ...micProps, onPress: recorder.startRecording, ...gesture.pressableProps };
  }

  return (
    <View
      style={[styles.capsule, { backgroundColor: colors.card, borderColor: colors.cardBorder }]}
    >
      {recorder.isRecording ? (
        <RecordingStatus recorder={recorder} isHeld={gesture.isHeld} />
      ) : (
        <>
          <IconButton
            icon="attach"
            color="textSecondary"
            label={t("chat.attach")}
            disabled={disabled}
            onPress={onAttach}
          />
          <TextInput
            multiline
            aria-label={placeholder}
            placeholder={placeholder}
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.accent}
            keyboardAppearance={colors.isDark ? "dark" : "light"}
            editable={!disabled}
            value={value}
            onChangeText={onChangeText}
            style={[styles.input, { color: colors.text, height }]}
          />
        </>
      )}
      <IconButton
        color="onPrimary"
        disabled={disabled}
        style={[styles.button, { backgroundColor: colors.primary }, disabled && styles.disabled]}
        {...getButtonProps()}
      />
      <MicrophoneSheet permission={recorder.permission} />
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: "row",
    alignItems: "flex-end",
    padding: 4,
    borderRadius: 27,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 124,
    paddingVertical: VERTICAL_PADDING,
    paddingRight: 8,
    fontSize: 15,
    lineHeight: LINE_HEIGHT,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  disabled: { opacity: 0.4 },
});
