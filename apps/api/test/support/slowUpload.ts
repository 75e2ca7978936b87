import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

/** Sends the first half of a PDF, once the server has begun to handle the request. */
export async function beginUpload(url, token, id = randomUUID()) {
  const part = (header) => `--edge\r\nContent-Disposition: form-data; ${header}\r\n\r\n`;
  const upload = request(`${url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=edge',
      Expect: '100-continue',
    },
  });
  upload.on('error', () => {});
  const status = new Promise((resolve) => {
    upload.on('response', (response) => resolve(response.resume().statusCode));
  });
  await once(upload, 'continue');
  upload.write(`${part('name="id"')}${id}\r\n${part('name="file"; filename="a.pdf"')}%PDF-1.4`);
  return {
    status,
    abandon: () => upload.destroy(),
    finish() {
      upload.end('\r\n--edge--\r\n');
      return status;
    },
  };
}
