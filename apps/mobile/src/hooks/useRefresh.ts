import { useCallback, useState } from 'react';
import { useWorkspace } from './useWorkspace';

/** The props for pull-to-refresh. A failure shows in the offline banner. */
export function useRefresh() {
  const { refresh } = useWorkspace();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(() => {
    setRefreshing(true);
    void refresh().then(() => setRefreshing(false));
  }, [refresh]);
  return { refreshing, onRefresh };
}
