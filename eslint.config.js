const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/__tests__/**", "dev/testing/**", "e2e/**"];

const devImportRestriction = {
  group: ["@/dev/*", "**/dev/*"],
  message: "Only tests and benchmarks import from dev/.",
};

const hermesMessage = "Hermes does not implement this, although Node and the type check accept it.";
const missingHermesProperties = [
  { property: "toSorted" },
  { property: "toArray" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  ...["PluralRules", "Segmenter", "RelativeTimeFormat", "ListFormat"].map((property) => ({
    object: "Intl",
    property,
  })),
];

module.exports = defineConfig([
  globalIgnores(["dist", "artifacts", "android", "ios", "**/.expo"]),
  expoConfig,
  {
    rules: {
      curly: ["error", "multi-line"],
      "no-nested-ternary": "error",
      // These parse every imported package to repeat checks that tsc makes.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["index.ts", "src/**", "server/**", "scripts/**", "modules/**", "plugins/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [devImportRestriction] }] },
  },
  {
    files: ["src/domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(?!\\./|lodash/|@/src/domain/|@/src/\\w+/\\w+Schemas$)",
              message: "src/domain is pure: it imports only itself, the schemas and lodash.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", { name: "crypto", message: hermesMessage }],
      "no-restricted-properties": [
        "error",
        ...missingHermesProperties.map((entry) => ({ ...entry, message: hermesMessage })),
      ],
    },
  },
]);
