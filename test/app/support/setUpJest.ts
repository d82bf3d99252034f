import { configure } from '@testing-library/react-native';

// The test renderer lays nothing out, so the two libraries that measure get fixed sizes.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

configure({ asyncUtilTimeout: 20_000 });

// React captures a stack for each element that it creates, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// A real server answers whenever it is ready, so its updates cannot be wrapped in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
