const expoPreset = require('jest-expo/jest-preset');

/** Packages that publish ES modules or JSX only, which Babel must compile for Jest. */
const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@shopify',
  'kysely',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
];

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const [babelTransformer, babelOptions] = expoPreset.transform[SCRIPT_PATTERN];
/** Components are tested as React Compiler emits them for the app. */
const scriptTransform = [
  babelTransformer,
  { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
];

const sharedConfig = {
  transform: {
    ...expoPreset.transform,
    [SCRIPT_PATTERN]: scriptTransform,
    '\\.mjs$': scriptTransform,
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  roots: ['<rootDir>/src', '<rootDir>/test'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/test/setup/seed-property-tests.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'ui',
      preset: 'jest-expo',
      testEnvironment: '<rootDir>/test/setup/canvaskit-environment.js',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      moduleNameMapper: {
        ...sharedConfig.moduleNameMapper,
        // expo-router's test helper swaps in Reanimated's mock, which lacks what Sortables needs.
        '^react-native-reanimated/mock$':
          '<rootDir>/node_modules/react-native-reanimated/src/index.ts',
      },
      setupFiles: ['<rootDir>/test/setup/seed-property-tests.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/mock-native-modules.ts'],
    },
  ],
};
