import { AudioModule, getRecordingPermissionsAsync, setAudioModeAsync } from "expo-audio";
import { audio } from "./audio";

const mockRecorder = {
  uri: "file:///cache/recording.m4a",
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  getStatus: jest.fn(),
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
  RecordingPresets: { HIGH_QUALITY: { extension: ".m4a", ios: { outputFormat: "aac " } } },
  createAudioPlayer: () => mockPlayer,
  getRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockRecorder.getStatus.mockReturnValue({ durationMillis: 1500, metering: -25 });
});

test("getPermission returns denied when the system will not ask again", async () => {
  getRecordingPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await audio.getPermission()).toBe("denied");
});

test("startRecording sets both audio mode flags that iOS requires", async () => {
  await audio.startRecording();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsRecording: true, playsInSilentMode: true }),
  );
});

test("startRecording passes the platform's format to the recorder", async () => {
  await audio.startRecording();
  const { AudioRecorder } = AudioModule;
  expect(AudioRecorder).toHaveBeenCalledWith(expect.objectContaining({ outputFormat: "aac " }));
});

test("startRecording releases a recorder that cannot be prepared", async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error("Failed to prepare recorder"));
  await audio.startRecording().catch(() => {});
  expect(mockRecorder.release).toHaveBeenCalledTimes(1);
});

test("pauseRecording stops the recorder, so that the system cannot resume it", async () => {
  const recording = await audio.startRecording();
  recording.pauseRecording();
  expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
});

test("getStatus keeps the duration after pauseRecording", async () => {
  const recording = await audio.startRecording();
  recording.pauseRecording();
  mockRecorder.getStatus.mockReturnValue({ durationMillis: 0 });
  expect(recording.getStatus().durationSec).toBe(1.5);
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

test("startPlayback interrupts another app's audio", async () => {
  await audio.startPlayback("file:///note.m4a", jest.fn());
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: "doNotMix" }),
  );
});

test("stopPlayback releases the native player", async () => {
  const playback = await audio.startPlayback("file:///note.m4a", jest.fn());
  playback.stopPlayback();
  expect(mockPlayer.release).toHaveBeenCalled();
});

test("stopPlayback does not call pause, which would end a recording on iOS", async () => {
  const playback = await audio.startPlayback("file:///note.m4a", jest.fn());
  playback.stopPlayback();
  expect(mockPlayer.pause).not.toHaveBeenCalled();
});
