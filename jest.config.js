const { availableParallelism } = require('node:os');

const MAX_WORKER_COUNT = 4;
const ESM_PACKAGES = ['kysely', 'uuid', 'fast-check', 'pure-rand', 'lucide-react-native'];
const NATIVE_PACKAGES = ['react-native', '@react-native', 'expo', '@expo', '@shopify', 'standard-navigation'];

/** Files of `NATIVE_PACKAGES` that Node can run as published. */
const COMMONJS_PATHS = [
  // It reads EXPO_OS, which native-module-mocks.ts sets.
  '/node_modules/expo-router/build/',
  '/node_modules/expo/virtual/streams.js',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
  '/node_modules/react-native-(svg|screens|safe-area-context)/lib/commonjs/',
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

const sharedOptions = {
  // Without this, each project crawls node_modules.
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  // Each read of a global in Jest's sandbox is a native call. These are read in hot loops.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Promise',
    'Set',
    'String',
  ],
};

const TYPESCRIPT = { parser: { syntax: 'typescript' } };
const JAVASCRIPT = { parser: { syntax: 'ecmascript' } };
const FLOW = {
  parser: { syntax: 'flow', jsx: true, all: true, components: true, enums: true },
  // React Native's classes have type-only fields, which must not be initialised.
  transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
};

/** SWC is much faster than Babel. Screen tests keep Expo's Babel preset for the app's files and Expo's packages. */
function createSwcTransform(jsc, module) {
  return ['@swc/jest', { jsc, module, sourceMaps: true, inputSourceMap: false }];
}

const esmPackageTransform = {
  [`/node_modules/(${ESM_PACKAGES.join('|')})/.*\\.m?js$`]: createSwcTransform(JAVASCRIPT),
};

function createIgnorePattern(transformedPackages) {
  return `/node_modules/(?!(${transformedPackages.join('|')}))`;
}

const coreProject = {
  ...sharedOptions,
  displayName: 'core',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  transform: {
    ...esmPackageTransform,
    '\\.ts$': createSwcTransform(TYPESCRIPT),
  },
  transformIgnorePatterns: [createIgnorePattern(ESM_PACKAGES)],
};

function createScreenProject(platform) {
  const [babelJest, babelOptions] = require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'];
  const caller = { ...babelOptions.caller, engine: 'hermes' };
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['<rootDir>/test/support/native-module-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/screen-setup.ts'],
    // Every test file loads its modules again. Lazy imports limit that to the modules that it uses. In the React
    // Native packages, whose index files import everything, relative imports are lazy too.
    transform: {
      ...esmPackageTransform,
      '/node_modules/(@?react-native|@shopify).*\\.js$': createSwcTransform(FLOW, {
        lazy: { patterns: ['.*'] },
      }),
      '\\.[jt]sx?$': [
        babelJest,
        { ...babelOptions, caller, presets: [['babel-preset-expo', { lazyImports: true }]] },
      ],
    },
    transformIgnorePatterns: [createIgnorePattern([...ESM_PACKAGES, ...NATIVE_PACKAGES]), ...COMMONJS_PATHS],
  };
}

module.exports = {
  projects: [coreProject, createScreenProject('ios'), createScreenProject('android')],
  // One more than the cores, because a screen test spends about a quarter of its time in timers.
  maxWorkers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
  // A worker has no open handle at the end, but can take longer than the default 500 ms to free its memory. The
  // timeout is shorter than a toast's timer, so that a leaked one still causes Jest's warning.
  workerGracefulExitTimeout: 2_000,
  testSequencer: '<rootDir>/test/jest/sequencer.js',
  // With an empty cache, the first test of a file includes the transformation of the modules that it loads.
  testTimeout: 180_000,
};
