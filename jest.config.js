// A zone with an offset and summer time, so that date code is tested on more than UTC.
process.env.TZ = "Europe/Paris";

/** Packages that ship JSX, Flow or ES modules, which Jest has to compile. */
const COMPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@gorhom",
  "@noble",
  "@shopify/flash-list",
  "d3-",
  "internmap",
  "react-error-boundary",
  "standard-navigation",
  "uuid",
];

const common = {
  transform: { "\\.mjs$": "babel-jest" },
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${COMPILED_PACKAGES.join("|")}))`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

function nodeProject(displayName, pattern) {
  return {
    ...common,
    displayName,
    testMatch: [pattern],
    transform: { ...common.transform, "\\.[jt]s$": "babel-jest" },
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.ts"],
  };
}

/** Tests that render the app, as one platform sees it. */
function phoneProject(platform, testMatch) {
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: {
      ...common.moduleNameMapper,
      "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src",
    },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      "<rootDir>/__tests__/support/setup.ts",
      "<rootDir>/__tests__/support/setupPhone.ts",
    ],
  };
}

module.exports = {
  // Only a guard against hangs: whole-app tests render minutes of simulated time.
  testTimeout: 600_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    {
      ...nodeProject("logic", "<rootDir>/__tests__/**/*.test.ts"),
      testPathIgnorePatterns: ["<rootDir>/__tests__/(adapters|server)/"],
    },
    {
      ...nodeProject("server", "<rootDir>/__tests__/server/*.test.ts"),
      globalSetup: "<rootDir>/__tests__/server/requirePostgres.ts",
    },
    phoneProject("ios", [
      "<rootDir>/__tests__/**/*.test.tsx",
      "<rootDir>/__tests__/adapters/**/*.test.ts",
    ]),
    phoneProject("android", ["<rootDir>/__tests__/{acceptance,adapters}/**/*.test.{ts,tsx}"]),
  ],
};
