import type { SharedPage } from '@cardhaul/domain';
import { z } from 'zod';
import { hasCode } from '../../lib/apiError';
import { useApi } from '../useApi';
import { useSavedQuery } from '../useSavedQuery';

export type PageName = 'card' | 'booth';

/**
 * Saves changes to the card or booth. When another phone has saved first, `changesTo` is asked
 * again with the newer page; it may throw to give up.
 */
export function useSavePage(name: PageName) {
  const api = useApi();
  const { setData } = useSavedQuery<SharedPage>(name);

  async function savePage(
    page: SharedPage,
    changesTo: (page: SharedPage) => object,
  ): Promise<void> {
    const json = { ...changesTo(page), version: page.version };
    const shape = z.object({ id: z.literal(page.id) });
    try {
      setData(await api.request<SharedPage>('PATCH', `/${name}`, { json, shape }));
    } catch (error) {
      if (!hasCode(error, 'STALE_VERSION')) throw error;
      await savePage(error.current as SharedPage, changesTo);
    }
  }

  return savePage;
}
