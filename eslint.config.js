const js = require("@eslint/js");
const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const TEST_FILES = ["**/*.test.js"];

/** Forbids each directory of `layers` to import from the directories listed for it. */
function createZones(root, layers) {
  return Object.entries(layers).map(([layer, forbiddenLayers]) => ({
    target: `${root}/${layer}`,
    from: forbiddenLayers.map((forbiddenLayer) => `${root}/${forbiddenLayer}`),
  }));
}

const VIEW_LAYERS = ["screens", "components", "navigation"];
const DATA_LAYERS = ["stores", "sync", "services", "storage", "adapters"];
const ENTRY_LAYERS = ["controllers", "middleware", "jobs", "realtime"];

const IMPORT_ZONES = [
  { target: ["domain", "backend/src", "mobile"], from: ["dev", "tests"] },
  { target: "domain", from: ["backend", "mobile"] },
  { target: "mobile", from: "backend" },
  ...createZones("mobile/src", {
    screens: DATA_LAYERS,
    components: [...DATA_LAYERS, "screens"],
    hooks: ["screens", "components", "adapters"],
    sync: [...VIEW_LAYERS, "hooks", "adapters"],
    stores: [...VIEW_LAYERS, "hooks", "adapters", "sync"],
    services: [...VIEW_LAYERS, "hooks", "adapters", "sync", "stores"],
  }),
  ...createZones("backend/src", {
    controllers: ["repositories", "database", "adapters"],
    middleware: ["repositories", "database", "adapters"],
    jobs: ["repositories", "database", "adapters"],
    realtime: ["repositories", "adapters"],
    services: [...ENTRY_LAYERS, "adapters"],
    repositories: [...ENTRY_LAYERS, "adapters", "services"],
  }),
];

const HERMES_MESSAGE = "Hermes does not implement this API.";
const HERMES_RESTRICTED_PROPERTIES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Array", property: "fromAsync" },
  { object: "Iterator", property: "from" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  ...["DisplayNames", "PluralRules", "RelativeTimeFormat", "ListFormat", "Locale"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const ENVIRONMENT_SWITCHES = {
  selector:
    "Identifier[name=/^(__DEV__|NODE_ENV)$/], BinaryExpression[left.property.name='OS'][right.value='web']",
  message: "Product code has no environment switch. Hand an adapter in from the entry point.",
};
const COLOR_LITERALS = {
  selector: "Literal[value=/^#[0-9a-f]{3,8}$/i]",
  message: "Use a palette token.",
};
const TEXT_LITERALS = {
  selector: "JSXText[value=/[a-z]/i]",
  message: "Move the text to a locale file.",
};
const SQL_CALLS = {
  selector: "CallExpression[callee.property.name='query']",
  message: "Only repositories hold SQL.",
};

const DEVICE_MODULES = {
  group: ["expo-*", "!expo-linear-gradient", "!expo-status-bar"],
  message: "Only adapters import device modules.",
};

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo"]),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    settings: { "import/ignore": ["node_modules"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
      "max-lines": ["error", 300],
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: [
      "*.js",
      "**/*.mjs",
      "**/app.config.js",
      "backend/**",
      "benchmarks/**",
      "dev/backend/**",
      "tests/**",
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["mobile/**/*.test.js", "tests/{acceptance,app,faults,support}/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ["domain/src/**", "mobile/src/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-nodejs-modules": "error",
      "no-console": "error",
      "no-restricted-properties": ["error", ...HERMES_RESTRICTED_PROPERTIES],
      "no-restricted-syntax": ["error", ENVIRONMENT_SWITCHES],
    },
  },
  {
    files: ["mobile/src/**"],
    ignores: ["mobile/src/adapters/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [DEVICE_MODULES] }] },
  },
  {
    files: [`mobile/src/{${VIEW_LAYERS}}/**`],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-syntax": ["error", ENVIRONMENT_SWITCHES, COLOR_LITERALS, TEXT_LITERALS],
    },
  },
  {
    files: ["backend/src/**"],
    ignores: ["backend/src/{database,repositories}/**", ...TEST_FILES],
    rules: { "no-restricted-syntax": ["error", ENVIRONMENT_SWITCHES, SQL_CALLS] },
  },
]);
