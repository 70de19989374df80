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
      resolver: "react-native-reanimated/jest/resolver",
      moduleNameMapper,
    })),
  ],
};
