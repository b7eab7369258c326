import { create } from "zustand";

/** Lets one voice note play at a time, and none during a recording. */
export const useAudioStore = create(() => ({ activePlayerId: null, isRecording: false }));
