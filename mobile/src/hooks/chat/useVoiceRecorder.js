import { buildWaveform } from "@bideworth/domain/advisor";
import { MAX_VOICE_CLIP_SECONDS, VOICE_CLIP_MIME_TYPE } from "@bideworth/domain/vault";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useAudioStore } from "../../stores/audioStore";
import { getAdapters } from "../../utils/adapterRegistry";
import { showErrorToast } from "../../utils/toasts";
import useMicrophonePermission from "./useMicrophonePermission";

const SAMPLE_INTERVAL_MS = 100;
const MIN_DURATION_SEC = 0.5;
const INITIAL_PROGRESS = { durationSec: 0, levels: [], isPaused: false };

/**
 * Records one clip at a time and passes `{ file, durationSec, waveform }` to onFinish. Recording
 * pauses at the length limit and when the screen loses focus; the clip can still be sent.
 */
export default function useVoiceRecorder(onFinish) {
  const isFocused = useIsFocused();
  const permission = useMicrophonePermission();
  // The button can be released before the recorder has started, so endRecording awaits this.
  const startPromiseRef = useRef(null);
  const [recording, setRecording] = useState(null);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);

  async function openRecording() {
    try {
      if (!(await permission.checkPermission())) return null;
      const newRecording = await getAdapters().audio.startRecording();
      useAudioStore.setState({ activePlayerId: null, isRecording: true });
      setProgress(INITIAL_PROGRESS);
      setRecording(newRecording);
      return newRecording;
    } catch {
      showErrorToast({ code: "recording_failed" });
      return null;
    }
  }

  async function startRecording() {
    startPromiseRef.current ??= openRecording();
    if (!(await startPromiseRef.current)) startPromiseRef.current = null;
  }

  /** Resolves with `{ uri, durationSec }`, or with null when nothing is being recorded. */
  async function endRecording() {
    const startPromise = startPromiseRef.current;
    startPromiseRef.current = null;
    const activeRecording = await startPromise;
    if (!activeRecording) return null;
    setRecording(null);
    useAudioStore.setState({ isRecording: false });
    const { durationSec } = activeRecording.getStatus();
    return { uri: await activeRecording.stopRecording(), durationSec };
  }

  async function cancelRecording() {
    const clip = await endRecording();
    if (clip) await getAdapters().files.deleteFile(clip.uri);
  }

  async function finishRecording() {
    const clip = await endRecording();
    if (!clip) return;
    if (clip.durationSec < MIN_DURATION_SEC) {
      showErrorToast({ code: "recording_too_short" });
      await getAdapters().files.deleteFile(clip.uri);
      return;
    }
    onFinish({
      file: { uri: clip.uri, name: "voice-note.m4a", mimeType: VOICE_CLIP_MIME_TYPE },
      durationSec: Math.min(Math.round(clip.durationSec), MAX_VOICE_CLIP_SECONDS),
      waveform: buildWaveform(progress.levels),
    });
  }

  const sampleRecording = useEffectEvent(() => {
    if (progress.isPaused || !startPromiseRef.current) return;
    const { durationSec, level } = recording.getStatus();
    const isPaused = !isFocused || durationSec >= MAX_VOICE_CLIP_SECONDS;
    if (isPaused) recording.pauseRecording();
    setProgress({ durationSec, levels: [...progress.levels, level], isPaused });
  });

  useEffect(() => {
    if (!recording) return undefined;
    const intervalId = setInterval(() => sampleRecording(), SAMPLE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [recording]);

  const cancelOnUnmount = useEffectEvent(cancelRecording);
  useEffect(() => () => void cancelOnUnmount(), []);

  return {
    ...progress,
    isRecording: recording !== null,
    permission,
    startRecording,
    cancelRecording,
    finishRecording,
  };
}
