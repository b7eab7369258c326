import { createSampleVoiceClip } from "../../backend/fakes/sampleFiles";

const PLAYBACK_INTERVAL_MS = 100;
const PLAYBACK_DURATION_MS = 5000;

function createClipUri(durationSec) {
  return `data:audio/mp4;base64,${btoa(String.fromCharCode(...createSampleVoiceClip(durationSec)))}`;
}

function startSilentPlayback(onStatus) {
  let positionMs = 0;
  let isPlaying = true;
  const intervalId = setInterval(() => {
    if (isPlaying) positionMs += PLAYBACK_INTERVAL_MS;
    const hasFinished = positionMs >= PLAYBACK_DURATION_MS;
    onStatus({ positionSec: positionMs / 1000, isPlaying, hasFinished, error: null });
  }, PLAYBACK_INTERVAL_MS);
  return {
    pausePlayback: () => (isPlaying = false),
    resumePlayback: () => (isPlaying = true),
    stopPlayback: () => clearInterval(intervalId),
  };
}

/**
 * Records and plays silence. `permissionAnswer` is what the user chooses when asked.
 * `recordedSeconds` overrides the elapsed time of a recording. `playedUris` lists each playback.
 */
export function createFakeAudio() {
  const audio = {
    permission: "granted",
    permissionAnswer: "granted",
    recordedSeconds: null,
    playedUris: [],

    getPermission: async () => audio.permission,
    requestPermission: async () => (audio.permission = audio.permissionAnswer),
    async startRecording() {
      const startTimeMs = Date.now();
      let pauseTimeMs = null;
      const getDurationSec = () =>
        audio.recordedSeconds ?? ((pauseTimeMs ?? Date.now()) - startTimeMs) / 1000;
      return {
        getStatus: () => ({ durationSec: getDurationSec(), level: Math.random() }),
        pauseRecording: () => (pauseTimeMs = Date.now()),
        stopRecording: async () => createClipUri(getDurationSec()),
      };
    },
    async startPlayback(uri, onStatus) {
      audio.playedUris.push(uri);
      return startSilentPlayback(onStatus);
    },
  };
  return audio;
}
