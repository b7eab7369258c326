import {
  AudioModule,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { Platform } from "react-native";

// Mono AAC in an .m4a file: five minutes take 2.4 MB.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  // The AudioRecorder constructor reads the platform's options from the top level.
  ...RecordingPresets.HIGH_QUALITY[Platform.OS],
  numberOfChannels: 1,
  bitRate: 64000,
  isMeteringEnabled: true,
};
const SILENCE_DECIBELS = -50;
const PLAYBACK_UPDATE_INTERVAL_MS = 100;

function getPermissionState({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function setRecordingAllowed(allowsRecording) {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
  });
}

async function releaseRecorder(recorder) {
  recorder.release();
  await setRecordingAllowed(false);
}

/** `level` is the microphone level from 0 to 1. */
function getRecorderStatus(recorder) {
  const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
  const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));
  return { durationSec: durationMillis / 1000, level };
}

function createRecording(recorder) {
  const { uri } = recorder;
  // A stopped recorder reports a duration of 0.
  let finalStatus = null;
  let stopPromise = null;

  function stopRecorder() {
    finalStatus ??= getRecorderStatus(recorder);
    stopPromise ??= recorder.stop();
    return stopPromise;
  }

  return {
    getStatus: () => finalStatus ?? getRecorderStatus(recorder),
    // Both systems would resume a recorder that is only paused when the app returns to the front.
    pauseRecording: stopRecorder,
    /** Resolves with the URI of the .m4a file. */
    async stopRecording() {
      await stopRecorder();
      await releaseRecorder(recorder);
      return uri;
    },
  };
}

export const audio = {
  /** Both resolve with "granted", "undetermined" or "denied", for the microphone. */
  getPermission: async () => getPermissionState(await getRecordingPermissionsAsync()),
  requestPermission: async () => getPermissionState(await requestRecordingPermissionsAsync()),

  async startRecording() {
    await setRecordingAllowed(true);
    const { AudioRecorder } = AudioModule;
    const recorder = new AudioRecorder(RECORDING_OPTIONS);
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
    } catch (error) {
      await releaseRecorder(recorder);
      throw error;
    }
    return createRecording(recorder);
  },

  /** Plays uri and calls onStatus with `{ positionSec, isPlaying, hasFinished, error }`. */
  async startPlayback(uri, onStatus) {
    await setRecordingAllowed(false);
    const player = createAudioPlayer({ uri }, { updateInterval: PLAYBACK_UPDATE_INTERVAL_MS });
    const subscription = player.addListener("playbackStatusUpdate", (status) =>
      onStatus({
        positionSec: status.currentTime,
        isPlaying: status.playing,
        hasFinished: status.didJustFinish,
        error: status.error,
      }),
    );
    player.play();
    return {
      pausePlayback: () => player.pause(),
      resumePlayback: () => player.play(),
      // No pause() here: on iOS it deactivates the audio session, which a new recording may hold.
      stopPlayback() {
        subscription.remove();
        player.remove();
        player.release();
      },
    };
  },
};
