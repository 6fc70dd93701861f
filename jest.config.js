import path from "node:path";

// The meetup tests cross this zone's clock change.
process.env.TZ = "Europe/London";

const BABEL_CONFIG_PATH = path.join(import.meta.dirname, "apps/mobile/babel.config.js");

function createProject(platform) {
  const caller = { name: "metro", bundler: "jest", platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/apps/mobile"],
    testMatch: ["<rootDir>/apps/mobile/**/*.test.{ts,tsx}"],
    testEnvironment: "<rootDir>/test/phone/environment.mjs",
    setupFilesAfterEnv: ["<rootDir>/test/phone/mocks/index.ts", "<rootDir>/test/phone/setup.ts"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { "\\.[jt]sx?$": ["babel-jest", { configFile: BABEL_CONFIG_PATH, caller }] },
    transformIgnorePatterns: [
      "/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|@shopify)",
      "/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/",
    ],
  };
}

export default {
  projects: ["ios", "android"].map(createProject),
  // With an empty transform cache, a file's first test compiles React Native's lazy modules.
  testTimeout: 300_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: "1GB",
};
