import { unique } from '@cardhaul/domain';
import { useRecords } from './useRecords';
import { useWorkspaceValue } from './useWorkspace';

/** The ids without those of deleted tags. A tag that a teammate also made offline becomes theirs. */
export function useLiveTagIds(ids: string[]): string[] {
  const tags = useRecords('tags');
  const gone = useWorkspaceValue(({ records }) => records.tombstones('tags'));
  const survivors = ids.map((id) => gone.find((tag) => tag.id === id)?.merged_into ?? id);
  return unique(survivors).filter((id) => tags.some((tag) => tag.id === id));
}
