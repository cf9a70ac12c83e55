/** Replaces the native modules that the jest-expo presets do not mock. */
import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

// Babel inlines the right-hand side; packages that are not transformed read the variable.
Object.assign(process.env, { EXPO_OS: process.env.EXPO_OS });

// The preset's version is a `jest.fn`, which records each of the many calls that React makes.
performance.now = Date.now;

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// Charts draw on a Skia canvas, which has no accessibility tree. The e2e suite renders them.
jest.mock('@shopify/react-native-skia', () => ({ Canvas: () => null }));
jest.mock('victory-native', () => ({ CartesianChart: () => null }));

// The native module supplies the launch URL, and the app's manifest supplies the scheme.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `farmfinance://${path}`,
  getLinkingURL: jest.fn(() => null),
  addEventListener: jest.fn(() => ({ remove: () => {} })),
}));
