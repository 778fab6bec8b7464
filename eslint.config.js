const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const MISSING_STATIC_MEMBERS = {
  Array: ["fromAsync"],
  Intl: [
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
  ],
  Map: ["groupBy"],
  Math: ["f16round", "sumPrecise"],
  Object: ["groupBy"],
  Promise: ["try"],
  RegExp: ["escape"],
  Uint8Array: ["fromBase64", "fromHex"],
  // React Native's AbortController is a polyfill of the first specification.
  AbortSignal: ["abort"],
  signal: ["reason", "throwIfAborted"],
};
const MISSING_METHODS = ["getOrInsert", "getOrInsertComputed", "toBase64", "toHex", "toSorted"];
const MISSING_GLOBALS = [
  "Atomics",
  "CompressionStream",
  "crypto",
  "DecompressionStream",
  "FinalizationRegistry",
  "Float16Array",
  "Iterator",
  "SharedArrayBuffer",
  "Temporal",
  "WebAssembly",
  "Worker",
];
/** Matches `map.values().filter(…)`, but not `Object.values(object).filter(…)`. */
const ITERATOR_HELPER_SELECTORS = [
  "MemberExpression[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0][property.name!='next']",
  "MemberExpression[object.callee.property.name='matchAll'][property.name!='next']",
];
const BROWSER_AND_NODE_GLOBALS = ["Buffer", "document", "localStorage", "navigator", "window"];
const HERMES_MESSAGE = "Hermes and React Native do not implement it.";

/** A feature may import only the features before it, so there is no cycle between features. */
const FEATURE_ORDER = [
  "skins",
  "map",
  "place",
  "search",
  "routing",
  "navigation",
  "fog",
  "journey",
  "offline",
  "paywall",
  "widget",
  "settings",
  "onboarding",
  "startup",
];

/** Uses the TypeScript variant of the rule, because a second use of one rule replaces the first. */
function createFeatureImportRules(forbiddenFeatures) {
  const pattern = {
    regex: `^(@/src/features|(\\.\\./)+features|\\.\\.(/\\.\\.)+)/(${forbiddenFeatures.join("|")})/`,
    message: "This import breaks FEATURE_ORDER in eslint.config.js.",
  };
  return { "@typescript-eslint/no-restricted-imports": ["error", { patterns: [pattern] }] };
}

module.exports = defineConfig([
  globalIgnores([
    "**/.expo",
    "android",
    "assets/generated",
    "assets/skins",
    "dev/.cache",
    "dev/public",
    "dist",
    "ios",
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      // tsc reports the same faults, and these rules parse every imported package.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
        },
      ],
    },
    settings: { "import/internal-regex": "^@/" },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", __filename: "readonly" } },
  },
  {
    name: "code that ships to the phone",
    files: ["index.ts", "app/**", "src/**"].map((path) => [path, "**/*.{ts,tsx}"]),
    ignores: ["**/*.test.ts", "**/*.test.tsx"],
    rules: {
      "no-console": "error",
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(@/|(\\.\\.?/)+)(dev|test|tools|bench)/",
              message: "The app must not import development code.",
            },
            {
              regex: "^(node:|(maplibre-gl|react-dom|react-native-web)(/|$))",
              message: "This module is unavailable on a phone.",
            },
            {
              regex: "^(date-fns|@expo/vector-icons|@expo-google-fonts/[^/]+)$",
              message: "Import a subpath: Metro bundles everything that the index re-exports.",
            },
          ],
        },
      ],
      "no-restricted-globals": [
        "error",
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        ...BROWSER_AND_NODE_GLOBALS,
        "__DEV__",
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
        ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
        ),
      ],
      "no-restricted-syntax": [
        "error",
        ...ITERATOR_HELPER_SELECTORS.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    name: "shared code imports no feature",
    files: ["src/*/**/*.{ts,tsx}"],
    ignores: ["src/features/**", "src/services/createServices.ts", "**/*.test.{ts,tsx}"],
    rules: createFeatureImportRules(FEATURE_ORDER),
  },
  ...FEATURE_ORDER.slice(0, -1).map((feature, index) => ({
    name: `${feature} imports only earlier features`,
    files: [`src/features/${feature}/**/*.{ts,tsx}`],
    rules: createFeatureImportRules(FEATURE_ORDER.slice(index + 1)),
  })),
]);
