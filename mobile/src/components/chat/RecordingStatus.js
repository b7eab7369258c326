import { buildWaveform, formatClipDuration, WAVEFORM_BAR_COUNT } from "@bideworth/domain/advisor";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";
import Waveform from "./Waveform";

/** Replaces ChatInput's text field during a recording. */
export default function RecordingStatus({ recorder, isHeld }) {
  const { t } = useTranslation();
  return (
    <View style={styles.status}>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t("chat.recording.cancel")}
        onPress={recorder.cancelRecording}
      />
      <Text variant="amount">{formatClipDuration(recorder.durationSec)}</Text>
      {recorder.isPaused || isHeld ? (
        <Text variant="detail" isCentered style={styles.hint}>
          {t(recorder.isPaused ? "chat.recording.stopped" : "chat.recording.slideToCancel")}
        </Text>
      ) : (
        <Waveform
          waveform={buildWaveform(recorder.levels.slice(-WAVEFORM_BAR_COUNT))}
          color="accent"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, flexDirection: "row", alignItems: "center", gap: 10, paddingRight: 8 },
  hint: { flex: 1 },
});
