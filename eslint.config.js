import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescriptConfigs } from "typescript-eslint";

/** Server features by layer. A feature imports only features of lower layers. */
const FEATURE_LAYERS = [
  ["places", "contentFilter", "media", "policies"],
  ["accounts"],
  ["auth", "notifications"],
  ["matching", "chat", "badges", "drafting"],
  ["listings"],
  ["trades", "discover"],
  ["deactivation"],
  ["moderation"],
];

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];
const HERMES_MESSAGE = "Hermes does not implement this.";
const TOOLING_IMPORTS = {
  group: ["**/dev/**", "**/test/**", "**/bench/**"],
  message: "The product must not import tooling.",
};

const layerRules = FEATURE_LAYERS.flatMap((features, layerIndex) =>
  features.map((feature) => {
    const forbiddenFeatures = FEATURE_LAYERS.slice(layerIndex)
      .flat()
      .filter((name) => name !== feature);
    const layerImports = {
      regex: `^(\\.\\./)+(${forbiddenFeatures.join("|")}|adapters)/`,
      message: "Import only from lower layers.",
    };
    return {
      files: [`backend/src/features/${feature}/**`],
      ignores: TEST_FILES,
      rules: { "no-restricted-imports": ["error", { patterns: [TOOLING_IMPORTS, layerImports] }] },
    };
  }),
);

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "**/.data/", "backend/generated/", "test-results/"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: Object.assign({}, ...typescriptConfigs.recommended.map(({ rules }) => rules)),
  },
  {
    files: ["**/*.{ts,tsx}"],
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "no-empty-pattern": "error",
      "no-nested-ternary": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // TypeScript checks these, much faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      // React Native renders text, not HTML.
      "react/no-unescaped-entities": "off",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // React Navigation's route types are declared by extending a global interface.
      "@typescript-eslint/no-namespace": ["error", { allowDeclarations: true }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["{apps,backend,packages}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [TOOLING_IMPORTS] }] },
  },
  layerRules,
  {
    files: ["{apps,packages}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        "window",
        "document",
        "navigator",
        "location",
        "localStorage",
        "sessionStorage",
        "indexedDB",
        "crypto",
      ],
      "no-restricted-properties": [
        "error",
        ...["toSorted", "groupBy"].map((property) => ({ property, message: HERMES_MESSAGE })),
        ...["Segmenter", "RelativeTimeFormat", "PluralRules", "ListFormat"].map((property) => ({
          object: "Intl",
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  // A jest.mock factory can load modules only with require.
  {
    files: ["test/phone/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
