import { TextDecoder } from 'node:util';

// Libraries that draw or measure natively, replaced by the mocks that their makers ship.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own set-up names an export that it no longer has. Only its measuring needs replacing.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measuring = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measuring(2400),
    measureFirstChildLayout: measuring(2400),
    measureItemLayout: measuring(80),
  };
});

// Seeing Node's Buffer, which no phone has, @exodus/bytes expects Node's TextDecoder beside it.
globalThis.TextDecoder = TextDecoder;
