const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

const APP = "apps/mobile";
const SRC = `${APP}/src`;
const TESTS = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];

/** Each layer, and the layers that it may not import. */
const LAYERS = {
  screens: ["app"],
  components: ["app", "screens", "lib/store"],
  theme: ["app", "screens", "components", "lib/store"],
  lib: ["app", "screens", "components", "theme"],
  "lib/rules": ["lib/content", "lib/device", "lib/i18n", "lib/store"],
  "lib/{content,device,i18n}": ["lib/store"],
  "{app,screens,components,theme}": ["lib/device/expo"],
  "lib/{content,i18n,store}": ["lib/device/expo"],
};

const NETWORK = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const LEAKY_CALLS = [
  ...NETWORK,
  "sendBeacon",
  "get(Device|Expo)PushTokenAsync",
  "addPushTokenListener",
  "setAutoServerRegistrationEnabledAsync",
  "subscribeToTopicAsync",
  "(download|upload)(File)?(Async)?",
  "create(Download|Upload)(Resumable|Task)",
];
const OFFLINE = "Wafa makes no network call and takes no push token.";
const noNetwork = { selector: `Identifier[name=/^(${LEAKY_CALLS.join("|")})$/]`, message: OFFLINE };

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/test-results/", `${APP}/{android,ios}/`]),
  expo,
  {
    settings: {
      "import/resolver": {
        typescript: {
          project: [`${APP}/tsconfig.json`, "dev/tsconfig.json"],
          noWarnOnMultipleProjects: true,
        },
      },
      "import/internal-regex": "^@(test)?/",
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: [`${SRC}/**`, `${APP}/index.ts`],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          basePath: __dirname,
          zones: [
            { target: APP, from: ["dev", `${APP}/test`, `${APP}/scripts`] },
            ...Object.entries(LAYERS).map(([layer, above]) => ({
              target: `${SRC}/${layer}/**`,
              from: above.map((name) => `${SRC}/${name}`),
            })),
          ],
        },
      ],
      "no-restricted-syntax": ["error", noNetwork],
    },
  },
  {
    files: [`${SRC}/lib/rules/**`],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react*", "expo*", "@expo/*", "zustand*"] }],
      "no-restricted-syntax": [
        "error",
        noNetwork,
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[property.name=/^get(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]",
          message: "Rules are given the time and the zone.",
        },
      ],
    },
  },
]);
