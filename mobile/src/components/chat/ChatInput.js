import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/layout";
import useRecordGesture from "../../hooks/chat/useRecordGesture";
import useVoiceRecorder from "../../hooks/chat/useVoiceRecorder";
import useThemeColors from "../../hooks/useThemeColors";
import IconButton from "../ui/IconButton";
import MicrophoneSheet from "./MicrophoneSheet";
import RecordingStatus from "./RecordingStatus";

/**
 * The capsule for a Screen's footer. Its round button sends when canSend is true, and otherwise
 * records: while held, or from one tap to the next. onSendVoice gets `{ file, durationSec, waveform }`.
 */
export default function ChatInput({
  value,
  placeholder,
  canSend = value.trim() !== "",
  disabled = false,
  onChangeText,
  onSend,
  onSendVoice,
  onAttach,
}) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const recorder = useVoiceRecorder(onSendVoice);
  const gesture = useRecordGesture(recorder);

  function getButtonProps() {
    if (recorder.isRecording && !gesture.isHeld) {
      return {
        icon: "arrow-up",
        label: t("chat.recording.send"),
        onPress: recorder.finishRecording,
      };
    }
    if (canSend) return { icon: "arrow-up", label: t("chat.send"), onPress: onSend };
    return {
      icon: "mic",
      label: t("chat.recording.start"),
      onPress: recorder.startRecording,
      ...gesture.pressableProps,
    };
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
            style={[styles.input, { color: colors.text }]}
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
    paddingVertical: 12,
    paddingRight: 8,
    fontSize: 15,
    lineHeight: 20,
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
