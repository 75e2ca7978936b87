import type { CollectionName } from '@cardhaul/domain';
import { useWorkspaceValue } from './useWorkspace';

/** The record, or the one that it was merged into. Undefined once it is deleted. */
export const useRecord = <Name extends CollectionName>(name: Name, id: string | null | undefined) =>
  useWorkspaceValue(({ records }) => (id ? records.find(name, id) : undefined));
