import { getRecordingPermissionsAsync, setAudioModeAsync } from "expo-audio";
import { audio } from "./audio";

const mockRecorder = {
  uri: "file:///cache/recording.m4a",
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  getStatus: () => ({ durationMillis: 1500, metering: -25 }),
  stop: jest.fn(),
  release: jest.fn(),
};
const mockPlayer = {
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};

jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: { HIGH_QUALITY: { extension: ".m4a" } },
  createAudioPlayer: () => mockPlayer,
  getRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test("getPermission returns denied when the system will not ask again", async () => {
  getRecordingPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await audio.getPermission()).toBe("denied");
});

test("startRecording sets both audio mode flags that iOS requires", async () => {
  await audio.startRecording();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    allowsRecording: true,
    playsInSilentMode: true,
  });
});

test("getStatus converts milliseconds and decibels", async () => {
  const recording = await audio.startRecording();
  expect(recording.getStatus()).toEqual({ durationSec: 1.5, level: 0.5 });
});

test("stopRecording returns the file's URI", async () => {
  const recording = await audio.startRecording();
  expect(await recording.stopRecording()).toBe("file:///cache/recording.m4a");
});

test("startPlayback reports the player's status", async () => {
  const onStatus = jest.fn();
  await audio.startPlayback("file:///note.m4a", onStatus);
  const [, listener] = mockPlayer.addListener.mock.lastCall;
  listener({ currentTime: 2, playing: true, didJustFinish: false, error: null });
  expect(onStatus).toHaveBeenCalledWith({
    positionSec: 2,
    isPlaying: true,
    hasFinished: false,
    error: null,
  });
});

test("stopPlayback releases the native player", async () => {
  const playback = await audio.startPlayback("file:///note.m4a", jest.fn());
  playback.stopPlayback();
  expect(mockPlayer.release).toHaveBeenCalled();
});
