export const FAKE_TRANSCRIPT = "How many days do I have left in Spain?";

/** Returns FAKE_TRANSCRIPT for every clip. */
export function createFakeTranscriber() {
  return { transcribeClip: async () => FAKE_TRANSCRIPT };
}
