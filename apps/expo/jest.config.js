const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [scripts, babel] = Object.entries(preset.transform).find(([pattern]) =>
    new RegExp(pattern).test("screen.tsx"),
  );
  const transform = [babel[0], { ...babel[1], configFile: require.resolve("./babel.config.js") }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/test", "<rootDir>/../../packages/app/test"],
    testMatch: ["**/*.test.ts?(x)"],
    setupFiles: ["<rootDir>/test/support/hermes.js"],
    setupFilesAfterEnv: ["<rootDir>/test/support/native-modules.js"],
    transform: { [scripts]: transform },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(sonner-native|@shopify|"),
    ),
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/support/empty.js",
      // As Metro does; the prebuilt copy has lost its worklets.
      "^react-native-gesture-handler/(ReanimatedSwipeable)$":
        "react-native-gesture-handler/src/components/$1",
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
  };
};

module.exports = {
  projects: [project("ios"), project("android")],
  maxWorkers: 2,
  // It only ends a hung test; the first render also compiles the whole app.
  testTimeout: 240_000,
};
