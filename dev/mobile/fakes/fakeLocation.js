const MADRID = { latitude: 40.4168, longitude: -3.7038 };

/**
 * `configure` changes the state below. `promptAnswer` is what the user answers to the system prompt.
 * `emitFixes` and `runPeriodicTask` reach the app only while background updates run.
 */
export function createFakeLocation() {
  let tasks;
  let isUpdating = false;
  const state = {
    permission: "undetermined",
    promptAnswer: "always",
    isServiceEnabled: true,
    createFix: () => ({ ...MADRID, timestampMs: Date.now() }),
  };

  return {
    defineTasks(definedTasks) {
      tasks = definedTasks;
    },
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === "undetermined") state.permission = state.promptAnswer;
      return state.permission;
    },
    isServiceEnabled: async () => state.isServiceEnabled,
    getCurrentFix: async () => state.createFix(),
    async startBackgroundUpdates() {
      if (state.permission !== "always") {
        throw new Error(`permission "${state.permission}" does not allow background updates`);
      }
      isUpdating = true;
    },
    async stopBackgroundUpdates() {
      isUpdating = false;
    },

    configure(changes) {
      Object.assign(state, changes);
    },
    isUpdating: () => isUpdating,
    async emitFixes(fixes) {
      if (isUpdating) await tasks.onFixes(fixes);
    },
    async runPeriodicTask() {
      if (isUpdating) await tasks.onInterval();
    },
  };
}
