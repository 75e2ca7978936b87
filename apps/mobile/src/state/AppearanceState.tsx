import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { AppearanceChoice } from '../device/appearance';
import type { Services } from '../device/services';
import { darkTheme, lightTheme } from '../theme';

type AppearanceState = {
  choice: AppearanceChoice;
  choose: (choice: AppearanceChoice) => Promise<void>;
};

export const AppearanceContext = createContext<AppearanceState | null>(null);
export const ThemeContext = createContext(lightTheme);

const STORAGE_KEY = 'appearance';

type Props = { services: Pick<Services, 'appearance' | 'storage'>; children: ReactNode };

/** Shows nothing until the stored choice is read, so that no frame has the wrong colours. */
export function AppearanceProvider({ services: { appearance, storage }, children }: Props) {
  const systemScheme = useColorScheme();
  const [choice, setChoice] = useState<AppearanceChoice | null>(null);

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(
      (stored) => setChoice(stored === 'light' || stored === 'dark' ? stored : 'system'),
      () => setChoice('system'),
    );
  }, [storage]);

  useEffect(() => {
    if (choice) appearance.apply(choice);
  }, [appearance, choice]);

  const state = useMemo(() => {
    const choose = (next: AppearanceChoice) => {
      setChoice(next);
      return storage.setItem(STORAGE_KEY, next);
    };
    return choice && { choice, choose };
  }, [choice, storage]);

  if (!state) return null;
  const scheme = choice === 'system' ? systemScheme : choice;
  return (
    <AppearanceContext value={state}>
      <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>
    </AppearanceContext>
  );
}
