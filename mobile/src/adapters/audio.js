import {
  AudioModule,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";

// Mono AAC in an .m4a file: five minutes take 2.4 MB.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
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
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

export const audio = {
  /** Both resolve with "granted", "undetermined" or "denied", for the microphone. */
  getPermission: async () => getPermissionState(await getRecordingPermissionsAsync()),
  requestPermission: async () => getPermissionState(await requestRecordingPermissionsAsync()),

  async startRecording() {
    await setRecordingAllowed(true);
    const { AudioRecorder } = AudioModule;
    const recorder = new AudioRecorder(RECORDING_OPTIONS);
    // Unlike the constructor, this call applies the `ios` or `android` section of the options.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
    return {
      /** `level` is the microphone level from 0 to 1. */
      getStatus() {
        const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
        const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));
        return { durationSec: durationMillis / 1000, level };
      },
      pauseRecording: () => recorder.pause(),
      /** Resolves with the URI of the .m4a file. */
      async stopRecording() {
        const { uri } = recorder;
        await recorder.stop();
        recorder.release();
        await setRecordingAllowed(false);
        return uri;
      },
    };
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
      stopPlayback() {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};
