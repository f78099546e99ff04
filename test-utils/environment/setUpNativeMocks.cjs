require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, so FlashList is told that its viewport is large and its rows small.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 1200, height: 4000 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});

// Tests arrange data with the Admin SDK, which needs Node's module resolution, not React Native's.
for (const name of ['firebase-admin/app', 'firebase-admin/auth', 'firebase-admin/firestore']) {
  jest.doMock(name, () => globalThis.requireInNode(name));
}

// jest-expo replaces the network globals with stubs.
for (const [name, value] of Object.entries(globalThis.loopbackNetwork)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}
