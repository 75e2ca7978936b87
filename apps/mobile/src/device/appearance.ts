import { Appearance as NativeAppearance } from 'react-native';

export type AppearanceChoice = 'system' | 'light' | 'dark';

/** Makes the system's dialogs, pickers and keyboard match the app. */
export type Appearance = { apply: (choice: AppearanceChoice) => void };

export const phoneAppearance: Appearance = {
  apply: (choice) => NativeAppearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
};
