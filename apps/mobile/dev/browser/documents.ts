import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from '../../src/device/documents';

export const browserDocuments: Documents = {
  async pickPdfs() {
    const options = { type: 'application/pdf', multiple: true, base64: false };
    const { assets } = await getDocumentAsync(options);
    return (assets ?? []).map(({ uri, name, size = 0 }) => ({ uri, name, bytes: size }));
  },

  async upload({ uri, url, headers, fields, onProgress, signal }) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', await (await fetch(uri)).blob());

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error('The upload broke off.'));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },
};
