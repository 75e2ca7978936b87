import type { SyncServices } from './syncServices';

/** A photo or recording that the server may not have yet. `id` is its media id. */
export type Attachment = { id: string; file: string; width?: number; height?: number };

const UPLOAD_BASE_MS = 60_000;
const SLOWEST_BYTES_PER_MS = 10;

/** Long enough for a crowded hall's Wi-Fi, since an upload that is cut off starts again. */
export const uploadTimeoutMs = (bytes: number) => UPLOAD_BASE_MS + bytes / SLOWEST_BYTES_PER_MS;

/** The folder that holds each attachment until its record is acknowledged or discarded. */
export function openKeptFiles(
  { files, createId }: Pick<SyncServices, 'files' | 'createId'>,
  folder: string,
) {
  const pathOf = (file: string) => `${folder}/${file}`;

  // A file that cannot be removed now is swept at the next start.
  async function remove(attachments: Pick<Attachment, 'file'>[]) {
    await Promise.allSettled(attachments.map(({ file }) => files.remove(pathOf(file))));
  }

  return {
    keep: async (cacheUri: string, extension: string): Promise<Attachment> => {
      const id = createId();
      const file = `${id}.${extension}`;
      await files.keep(cacheUri, pathOf(file));
      return { id, file };
    },
    uri: ({ file }: Attachment) => files.uri(pathOf(file)),
    openForUpload: ({ file }: Attachment) => files.openForUpload(pathOf(file)),
    remove,
    /** Removes what a kill left behind between keeping a file and storing what names it. */
    async sweep(inUse: Attachment[]) {
      const needed = new Set(inUse.map(({ file }) => file));
      const strays = (await files.list(folder)).filter((file) => !needed.has(file));
      await remove(strays.map((file) => ({ file })));
    },
  };
}

export type KeptFiles = ReturnType<typeof openKeptFiles>;
