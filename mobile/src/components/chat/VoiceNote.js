import { buildWaveform, formatClipDuration } from "@bideworth/domain/advisor";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { MIN_TARGET_SIZE } from "../../constants/layout";
import useVoicePlayer from "../../hooks/chat/useVoicePlayer";
import useThemeColors from "../../hooks/useThemeColors";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import Waveform from "./Waveform";

/** A player for a ChatBubble. loadUri resolves with the clip's local file. */
export default function VoiceNote({ durationSec, waveform, isOwn = false, loadUri }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const player = useVoicePlayer(loadUri);
  const color = isOwn ? "onPrimary" : "primary";
  const hasStarted = player.isPlaying || player.positionSec > 0;

  return (
    <Touchable
      aria-label={t(player.isPlaying ? "chat.voice.pause" : "chat.voice.play", {
        duration: formatClipDuration(durationSec),
      })}
      disabled={player.isDisabled}
      onPress={player.togglePlayback}
      style={styles.player}
    >
      {player.isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={player.isPlaying ? "pause" : "play"} color={color} />
      )}
      <Waveform
        waveform={waveform ?? buildWaveform([])}
        color={color}
        playedFraction={hasStarted ? player.positionSec / durationSec : 1}
      />
      <Text variant="detail" color={isOwn ? "onPrimary" : "textSecondary"} style={styles.time}>
        {formatClipDuration(hasStarted ? player.positionSec : durationSec)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target covers the bubble's vertical padding.
  player: {
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -10,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  time: { fontVariant: ["tabular-nums"] },
});
