import { getDocumentAsync } from 'expo-document-picker';
import { File, UploadType } from 'expo-file-system';

export type PickedPdf = { uri: string; name: string; bytes: number };

type UploadRequest = {
  /** A picked PDF or photo. It goes as the multipart field `file`. */
  uri: string;
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  /** From 0 to 1. */
  onProgress: (shareSent: number) => void;
  signal: AbortSignal;
};

export type Documents = {
  /** Empty when the person backs out. */
  pickPdfs: () => Promise<PickedPdf[]>;
  /** What `fetch` can't do: report progress. Resolves with any answer, and rejects without one. */
  upload: (request: UploadRequest) => Promise<{ status: number; body: string }>;
};

export const phoneDocuments: Documents = {
  async pickPdfs() {
    const { assets } = await getDocumentAsync({ type: 'application/pdf', multiple: true });
    // Some of Android's file providers tell no size, so the picker's copy is measured.
    return (assets ?? []).map(({ uri, name }) => ({ uri, name, bytes: new File(uri).size }));
  },
  upload: ({ uri, url, headers, fields, onProgress, signal }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers,
      signal,
      // A background session on iOS waits days for a signal. This one, like Android, fails after
      // a minute without progress, so the editor can say so.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),
};
