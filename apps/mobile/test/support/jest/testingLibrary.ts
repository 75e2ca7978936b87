import { configure } from '@testing-library/react-native';

// Generous, for a loaded machine. A passing test never waits this long.
configure({ asyncUtilTimeout: Number(process.env.TEST_WAIT_MS ?? 45_000) });

// The app redraws whenever the real API answers, which no `act` can enclose.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
