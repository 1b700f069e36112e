/** Packages that publish untranspiled or ESM-only code. */
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@sentry/react-native",
  "@shopify/flash-list",
  "standard-navigation",
  "immer",
  "react-redux",
  "uuid",
];

const baseProject = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
    // Metro loads this entry's source. Jest would load its CommonJS build, which has no worklets.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
};

function buildScreenProject(platform) {
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...baseProject,
      displayName: "logic",
      preset: "jest-expo/ios",
      testMatch: ["<rootDir>/src/**/*.test.ts"],
    },
    buildScreenProject("ios"),
    buildScreenProject("android"),
  ],
};
