const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 4;
const ESM_PACKAGES = ['kysely', 'uuid', 'fast-check', 'pure-rand'];
const NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
];
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

/** These packages need only their module syntax converted, which is much faster than Expo's preset. */
const esmPackageTransform = {
  [`/node_modules/(${ESM_PACKAGES.join('|')})/.*\\.m?js$`]: [
    'babel-jest',
    { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
  ],
};

function createIgnorePattern(transformedPackages) {
  return `/node_modules/(?!(${transformedPackages.join('|')}))`;
}

const coreProject = {
  displayName: 'core',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,test,dev}/**/*.test.ts'],
  moduleNameMapper,
  transform: { ...esmPackageTransform, '\\.[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: [createIgnorePattern(ESM_PACKAGES)],
};

function createScreenProject(platform) {
  const [babelJest, babelOptions] = require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'];
  // Every test file loads its modules again. Lazy imports limit that to the modules that it uses.
  const transformer = [
    babelJest,
    {
      ...babelOptions,
      caller: { ...babelOptions.caller, engine: 'hermes' },
      presets: [['babel-preset-expo', { lazyImports: true }]],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    moduleNameMapper,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['<rootDir>/test/support/native-module-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/screen-setup.ts'],
    // Lucide ships .mjs files, which the pattern of the preset omits.
    transform: { ...esmPackageTransform, '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      createIgnorePattern([...ESM_PACKAGES, ...NATIVE_PACKAGES]),
      // Published as CommonJS. It reads EXPO_OS, which native-module-mocks.ts sets.
      '/node_modules/expo-router/build/',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [coreProject, createScreenProject('ios'), createScreenProject('android')],
  // The default is one worker on two cores, although a screen test spends much of its time in timers.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // With an empty cache, the first test of a file includes the transformation of the modules that it loads.
  testTimeout: 180_000,
};
