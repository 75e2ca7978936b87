import type { SharedPage } from '@cardhaul/domain';
import { useAction } from '../useAction';
import { useSavePage, type PageName } from './useSavePage';

export type Publishing = ReturnType<typeof usePublishing>;

/** Publishes or unpublishes a page. It needs a connection, and says so when there is none. */
export function usePublishing(name: PageName, page: SharedPage) {
  const savePage = useSavePage(name);
  const failureTitle = `Couldn't ${page.published ? 'unpublish' : 'publish'} the ${name}`;
  return useAction(failureTitle, (published: boolean) => savePage(page, () => ({ published })));
}
