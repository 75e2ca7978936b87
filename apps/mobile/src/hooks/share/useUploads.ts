import { mediaIdOf, mediaUrl } from '@cardhaul/domain';
import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import { hasCode } from '../../lib/apiError';
import { errorMessage } from '../../lib/errorMessage';
import { useApi } from '../useApi';
import { useServices } from '../useServices';

const RETRY_AFTER_MS = 5000;

export type Upload = { uri: string } & (
  | { state: 'sending'; shareSent: number }
  | { state: 'sent' | 'waiting' }
  | { state: 'refused'; reason: string }
);

type Unsent = {
  uri: string;
  stopper: AbortController;
  attempt?: Promise<void>;
  retryTimer?: ReturnType<typeof setTimeout>;
};

function stop(file: Unsent) {
  file.stopper.abort();
  clearTimeout(file.retryTimer);
}

export type Uploads = ReturnType<typeof useUploads>;

/** Sends an editor's files while its owner keeps typing. Each is known by its future media address. */
export function useUploads() {
  const api = useApi();
  const { documents, createId } = useServices();
  const [byUrl, setByUrl] = useState<Record<string, Upload>>({});
  const unsent = useRef(new Map<string, Unsent>());

  useEffect(() => {
    const files = unsent.current;
    return () => files.forEach(stop);
  }, []);

  const show = (url: string, upload: Upload) => setByUrl((all) => ({ ...all, [url]: upload }));

  function post(id: string, { uri, stopper }: Unsent, onProgress: (shareSent: number) => void) {
    const request = { uri, fields: { id }, signal: stopper.signal, onProgress };
    const shape = z.object({ id: z.literal(id) });
    return api.sendWith(
      '/media',
      (url, headers) => documents.upload({ ...request, url, headers }),
      shape,
    );
  }

  async function attempt(url: string, file: Unsent) {
    const { uri } = file;
    const showProgress = (shareSent: number) => show(url, { uri, state: 'sending', shareSent });
    showProgress(0);
    try {
      await post(mediaIdOf(url), file, showProgress);
      unsent.current.delete(url);
      show(url, { uri, state: 'sent' });
    } catch (error) {
      if (file.stopper.signal.aborted) return;
      if (hasCode(error, 'OFFLINE', 'BUSY', 'RATE_LIMITED', 'UNAVAILABLE')) {
        show(url, { uri, state: 'waiting' });
        file.retryTimer = setTimeout(() => start(url, file), RETRY_AFTER_MS);
      } else {
        show(url, { uri, state: 'refused', reason: errorMessage(error) });
      }
      throw error;
    }
  }

  /** Joins the attempt that is under way, or begins one. */
  function send(url: string, file: Unsent): Promise<void> {
    clearTimeout(file.retryTimer);
    file.attempt ??= attempt(url, file).finally(() => delete file.attempt);
    return file.attempt;
  }

  /** With no one waiting, a failure shows only beside its file. */
  function start(url: string, file: Unsent): void {
    send(url, file).catch(() => {});
  }

  function add(uri: string): string {
    const url = mediaUrl(createId());
    const file = { uri, stopper: new AbortController() };
    unsent.current.set(url, file);
    start(url, file);
    return url;
  }

  function cancel(url: string | null | undefined): void {
    const file = url && unsent.current.get(url);
    if (!file) return;
    stop(file);
    unsent.current.delete(url);
  }

  /** Resolves once the server has every file. One that is waiting is tried again at once. */
  async function finish(): Promise<void> {
    for (const [url, file] of unsent.current) await send(url, file);
  }

  return { byUrl, add, cancel, finish };
}
