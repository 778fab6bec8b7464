const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const MISSING_INTL_MEMBERS = [
  "DisplayNames",
  "DurationFormat",
  "ListFormat",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
];
const MISSING_GLOBALS = ["CompressionStream", "DecompressionStream", "WebAssembly", "Worker"];
const BROWSER_AND_NODE_GLOBALS = ["Buffer", "document", "localStorage", "navigator", "window"];
const HERMES_MESSAGE = "Hermes does not implement it.";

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
        { property: "toSorted", message: HERMES_MESSAGE },
        ...MISSING_INTL_MEMBERS.map((property) => ({
          object: "Intl",
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
]);
