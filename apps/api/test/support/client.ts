import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

/** Calls the API with a session token, or with none. Each call gives a supertest request. */
export function createClient(url, token?) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const call = (method, path) => supertest(url)[method](path).set(headers);
  return {
    get: (path) => call('get', path),
    post: (path, body?) => call('post', path).send(body),
    patch: (path, body?) => call('patch', path).send(body),
    delete: (path, body?) => call('delete', path).send(body),
    upload: (bytes, id = randomUUID()) =>
      call('post', '/media').field('id', id).attach('file', bytes, 'upload'),
    extract: (photo, scanId = randomUUID()) =>
      call('post', `/scans/${scanId}/extract`).attach('front', photo, 'front.jpg'),
  };
}
