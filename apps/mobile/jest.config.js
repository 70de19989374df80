// Metro compiles every package. Here FlashList needs it for its ES modules, and the bottom sheet
// for its worklets.
const transformIgnorePatterns = require("jest-expo/jest-preset").transformIgnorePatterns.map(
  (pattern) => pattern.replace("(?!(", "(?!(@shopify/flash-list|@gorhom/bottom-sheet|"),
);

const moduleNameMapper = {
  "^@/assets/(.*)$": "<rootDir>/assets/$1",
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};

/** `.test.ts` files run in plain Node; `.test.tsx` files run once under each phone's preset. */
module.exports = {
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      moduleNameMapper,
    },
    ...["ios", "android"].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ["<rootDir>/**/*.test.tsx"],
      setupFiles: ["<rootDir>/test/setup-native.js"],
      transformIgnorePatterns,
      resolver: "react-native-reanimated/jest/resolver",
      moduleNameMapper,
    })),
  ],
};
