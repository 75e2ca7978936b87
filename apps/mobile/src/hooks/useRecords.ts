import type { CollectionName } from '@cardhaul/domain';
import { useWorkspaceValue } from './useWorkspace';

/** The live records, unsent changes included. The list is shared: copy it before sorting. */
export const useRecords = <Name extends CollectionName>(name: Name) =>
  useWorkspaceValue(({ records }) => records.list(name));
