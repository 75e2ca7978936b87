import { useCallback } from 'react';
import { useWorkspace, useWorkspaceValue } from './useWorkspace';

/** A choice that this phone remembers for this person in this team. Null until one is made. */
export function useTeamSetting(name: string) {
  const { settings } = useWorkspace();
  const value = useWorkspaceValue(() => settings.get(name));
  const set = useCallback((chosen: string | null) => settings.set(name, chosen), [name, settings]);
  return [value, set] as const;
}
