const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier/flat");
const typescript = require("typescript-eslint");

/** A folder imports only from its own row and the rows below it. */
const LAYERS = [
  ["app"],
  ["components"],
  ["hooks", "contexts"],
  ["services"],
  ["database"],
  ["ports"],
  ["protocol"],
  ["locales"],
  ["domain"],
  ["constants", "utils"],
];
const APP_FOLDERS = LAYERS.flat();
const NEVER_SHIPPED = ["dev", "server", "bench", "scripts", "__tests__"];
const PHONE_CODE = ["index.ts", `{${APP_FOLDERS.join(",")},adapters,modules}/**/*.{ts,tsx}`];

const importZones = [
  ...LAYERS.slice(1).map((target, row) => ({ target, from: LAYERS.slice(0, row + 1).flat() })),
  { target: APP_FOLDERS, from: ["adapters", "modules", ...NEVER_SHIPPED] },
  { target: ["index.ts", "adapters"], from: NEVER_SHIPPED },
  { target: ["adapters", "server"], from: LAYERS.slice(0, 5).flat() },
  { target: "server", from: ["dev", "adapters"] },
];

const NOT_IN_HERMES = "Hermes, the phone's JavaScript engine, lacks this.";
const ITERATOR_HELPERS =
  "/^(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)$/";

const hermesRules = {
  "no-restricted-globals": [
    "error",
    ...["Buffer", "crypto", "Iterator", "window", "document", "navigator"].map((name) => ({
      name,
      message: NOT_IN_HERMES,
    })),
  ],
  "no-restricted-properties": [
    "error",
    ...[
      { property: "toSorted" },
      { property: "toBase64" },
      { property: "fromBase64" },
      { property: "toHex" },
      { property: "fromHex" },
      { property: "throwIfAborted" },
      { property: "formatToParts" },
      { object: "Object", property: "groupBy" },
      { object: "Map", property: "groupBy" },
      { object: "Array", property: "fromAsync" },
      { object: "Intl", property: "RelativeTimeFormat" },
      { object: "Intl", property: "ListFormat" },
      { object: "Intl", property: "DisplayNames" },
      { object: "Intl", property: "Segmenter" },
    ].map((entry) => ({ ...entry, message: NOT_IN_HERMES })),
  ],
  "no-restricted-syntax": [
    "error",
    {
      selector: `MemberExpression[property.name=${ITERATOR_HELPERS}] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]`,
      message: `${NOT_IN_HERMES} Spread the iterator into an array first.`,
    },
  ],
};

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "android", "ios", "coverage", "test-results"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-restricted-imports": ["error", { patterns: ["sightglass-dev", "sightglass-server"] }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
      // The type check covers these, and they parse every dependency.
      "import/namespace": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["__tests__/**"],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  { files: PHONE_CODE, rules: hermesRules },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  prettier,
]);
