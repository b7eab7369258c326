const { transformIgnorePatterns } = require("jest-expo/jest-preset");

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/mobile", "<rootDir>/tests"],
    testMatch,
    transformIgnorePatterns,
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/jestSetup.js"],
    // Node's build of axios makes real requests to the test backend.
    moduleNameMapper: { "^axios$": require.resolve("axios") },
  };
}

const ACCEPTANCE_TESTS = "<rootDir>/tests/acceptance/*.test.js";

module.exports = {
  testTimeout: 120000,
  projects: [
    createProject("ios", [
      "<rootDir>/mobile/**/*.test.js",
      "<rootDir>/tests/app/**/*.test.js",
      ACCEPTANCE_TESTS,
    ]),
    createProject("android", [ACCEPTANCE_TESTS]),
  ],
};
