const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const ESM_ONLY_PACKAGES = [
  "is-network-error",
  "p-queue",
  "p-retry",
  "p-timeout",
  "pretty-bytes",
  "react-error-boundary",
  "uuid",
];

const PRECOMPILED_RENDERER_PATTERN = "/react-native/Libraries/Renderer/implementations/";

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

function createAppProject(platform, testNameGlob) {
  const [packagePattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    testMatch: [`**/__tests__/${testNameGlob}.test.ts?(x)`],
    resolver: "react-native-worklets/jest/resolver",
    // The React Native build of axios uses a mocked XMLHttpRequest and never reaches the server.
    moduleNameMapper: { ...moduleNameMapper, "^axios$": require.resolve("axios") },
    // The preset omits `engine`. With it, Babel applies the few transforms that a phone's bundle gets.
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, engine: "hermes" } },
      ],
    },
    transformIgnorePatterns: [
      packagePattern.replace("(?!(", `(?!(${ESM_ONLY_PACKAGES.join("|")}|`),
      ...otherPatterns,
      PRECOMPILED_RENDERER_PATTERN,
    ],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setup.ts"],
  };
}

const nodeProject = {
  displayName: "node",
  testEnvironment: "node",
  roots: ["scripts", "server", "plugins", "modules", "dev"].map(
    (directory) => `<rootDir>/${directory}`,
  ),
  testMatch: ["**/__tests__/*.test.ts"],
  moduleNameMapper,
};

module.exports = {
  projects: [
    createAppProject("ios", "*"),
    // The app's JavaScript barely differs between the platforms. privacy.test.tsx visits every screen.
    createAppProject("android", "{acceptance,androidBack,privacy}"),
    nodeProject,
  ],
  // On a cold cache each worker compiles React Native itself, so more workers gain little.
  maxWorkers: 2,
  // Jest warns about a worker that takes over 500 ms to exit, as one with a large heap does.
  workerIdleMemoryLimit: "300MB",
  testTimeout: 300_000,
  watchman: false,
};
