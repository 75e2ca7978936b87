import { AppState as NativeAppState, type AppStateStatus } from 'react-native';

/** Each listener is added with a function that returns the way to remove it. */
export type AppState = {
  onForeground: (listener: () => void) => () => void;
  onBackground: (listener: () => void) => () => void;
};

function onStatus(wanted: AppStateStatus, listener: () => void) {
  const subscription = NativeAppState.addEventListener('change', (status) => {
    if (status === wanted) listener();
  });
  return () => subscription.remove();
}

export const phoneAppState: AppState = {
  onForeground: (listener) => onStatus('active', listener),
  onBackground: (listener) => onStatus('background', listener),
};
