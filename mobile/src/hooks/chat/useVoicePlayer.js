import { useIsFocused } from "@react-navigation/native";
import { useEffect, useId, useState } from "react";
import { useAudioStore } from "../../stores/audioStore";
import { getAdapters } from "../../utils/adapterRegistry";
import { showErrorToast } from "../../utils/toasts";

const IDLE_STATUS = { positionSec: 0, isPlaying: false };

/** Plays one voice note. loadUri resolves with a local file, and is called when playback starts. */
export default function useVoicePlayer(loadUri) {
  const playerId = useId();
  const isFocused = useIsFocused();
  const isActive = useAudioStore((state) => state.activePlayerId === playerId);
  const isRecording = useAudioStore((state) => state.isRecording);
  const [isLoading, setIsLoading] = useState(false);
  const [playback, setPlayback] = useState(null);
  const [status, setStatus] = useState(IDLE_STATUS);

  if (playback && !(isActive && isFocused)) setPlayback(null);
  useEffect(() => () => playback?.stopPlayback(), [playback]);

  function handleStatus({ positionSec, isPlaying, hasFinished, error }) {
    setStatus({ positionSec, isPlaying });
    if (error) showErrorToast({ code: "playback_failed" });
    if (error || hasFinished) setPlayback(null);
  }

  async function startPlayback() {
    useAudioStore.setState({ activePlayerId: playerId });
    setStatus(IDLE_STATUS);
    setIsLoading(true);
    try {
      const uri = await loadUri();
      if (useAudioStore.getState().activePlayerId !== playerId) return;
      setPlayback(await getAdapters().audio.startPlayback(uri, handleStatus));
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsLoading(false);
    }
  }

  function togglePlayback() {
    if (!playback) startPlayback();
    else if (status.isPlaying) playback.pausePlayback();
    else playback.resumePlayback();
  }

  return {
    ...(playback ? status : IDLE_STATUS),
    isLoading,
    isDisabled: isLoading || isRecording,
    togglePlayback,
  };
}
