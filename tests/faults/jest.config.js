// The app's own queue imports React Native modules, so this test runs on the app's Jest preset.
import appConfig from "../../jest.config.js";

export default {
  ...appConfig.projects[0],
  displayName: "faults",
  rootDir: "../..",
  testMatch: ["<rootDir>/tests/faults/*.test.js"],
  testTimeout: 480000,
};
