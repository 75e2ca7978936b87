import { mediaIdOf, thumbnailUrl } from '@cardhaul/domain';
import { useMemo } from 'react';
import { useApi } from './useApi';
import { useWorkspaceValue } from './useWorkspace';

type MediaSource = { uri: string; headers?: Record<string, string> };

/** Where to load a photo or recording from: the phone's own file until the server has its record. */
export function useMediaSource(
  url: string | null | undefined,
  { thumbnail = false } = {},
): MediaSource | undefined {
  const api = useApi();
  const localUri = useWorkspaceValue((workspace) => url && workspace.localUri(mediaIdOf(url)));
  return useMemo(() => {
    if (!url) return undefined;
    return localUri ? { uri: localUri } : api.sourceOf(thumbnail ? thumbnailUrl(url) : url);
  }, [api, localUri, thumbnail, url]);
}
