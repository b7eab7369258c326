const { transform, transformIgnorePatterns } = require("jest-expo/jest-preset");

// UTC would hide a calendar date that is converted between time zones.
process.env.TZ = "Europe/Madrid";

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/mobile", "<rootDir>/tests"],
    testMatch,
    // country-coder ships only as an ES module, which the preset does not transform.
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(@rapideditor|"),
    ),
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/jestSetup.js"],
    // Node's build of axios makes real requests to the test backend.
    moduleNameMapper: { "^axios$": require.resolve("axios") },
  };
}

const ACCEPTANCE_TESTS = "<rootDir>/tests/acceptance/*.test.js";

module.exports = {
  // Each worker runs a server, and PostgreSQL allows 100 connections by default.
  maxWorkers: 3,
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
