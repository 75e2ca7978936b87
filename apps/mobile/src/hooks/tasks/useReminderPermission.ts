import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../useServices';

/** Whether the phone lets us notify, looked at again whenever the app comes back from Settings. */
export function useReminderPermission() {
  const { notifications, appState } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['reminderPermission'],
    queryFn: () => notifications.permission(),
  });

  useEffect(() => appState.onForeground(() => void refetch()), [appState, refetch]);

  async function request() {
    await notifications.requestPermission();
    await refetch();
  }

  return { permission, request };
}
