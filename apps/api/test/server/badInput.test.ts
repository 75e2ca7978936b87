import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { COLLECTIONS } from '@cardhaul/domain';
import { BLANK_PHOTO } from '../support/cannedPhoto';
import { assertRefused } from '../support/refusals';
import { useTestApi } from '../support/testApi';

const api = useTestApi();

const BAD_VALUES = ['a\0b', 'a\ud800', 'x'.repeat(20_000), '', 1e308, -1, null, true, [], {}];
const BAD_IDS = ['1', 'null', '%00', '%E0%A4%A', "'--", `${randomUUID()}0`];
const BAD_CURSORS = ['yesterday', '%00', '-1', '1&since=2', `${'9'.repeat(30)}.${randomUUID()}`];

const assertInvalid = (response, what) =>
  assert.deepEqual([what, response.status, response.body.error?.code], [what, 400, 'INVALID']);

async function sendForm(body, contentType = 'multipart/form-data; boundary=edge') {
  return (await api.createOwner()).post('/media').set('Content-Type', contentType).send(body);
}

describe('every bad value in a field is refused as invalid', () => {
  const calls = [
    ['post', '/auth/code', { email: 'ann@example.com' }],
    ['post', '/auth/verify', { email: 'ann@example.com', code: '12345678' }],
    ['patch', '/me', { display_name: 'Ann' }],
    ['post', '/teams', { name: 'Acme' }],
    ['post', '/teams/join', { invite_code: 'ACDEFHJK' }],
    ['patch', '/team', { name: 'Acme' }],
    ['delete', '/team', { name: 'Acme' }],
    ['post', '/team/transfer', { user_id: randomUUID() }],
    ['patch', '/members/:id', { version: 1, role: 'admin', status: 'invited' }],
  ];
  for (const [method, route, goodBody] of calls) {
    it(`by ${method.toUpperCase()} ${route}`, async () => {
      const owner = await api.createOwner();
      const path = route.replace(':id', owner.id);
      for (const field of Object.keys(goodBody)) {
        for (const value of BAD_VALUES) {
          const change = { [field]: value };
          assertInvalid(await owner[method](path, { ...goodBody, ...change }), change);
        }
      }
    });
  }
});

describe('every bad id is refused as invalid', () => {
  const calls = [
    ['delete', '/members/:id'],
    ['get', '/media/:id'],
    ['get', '/media/:id/thumbnail'],
    ['post', '/scans/:id/extract'],
  ];
  for (const [method, route] of calls) {
    it(`by ${method.toUpperCase()} ${route}`, async () => {
      const owner = await api.createOwner();
      for (const id of BAD_IDS) assertInvalid(await owner[method](route.replace(':id', id)), id);
    });
  }
});

describe('a request is told what is wrong', () => {
  it('when its cursor is made up', async () => {
    const owner = await api.createOwner();
    const paths = COLLECTIONS.flatMap((name) => BAD_CURSORS.map((bad) => `/${name}?since=${bad}`));
    for (const path of paths) assertInvalid(await owner.get(path), path);
  });

  it('when its JSON is malformed', async () => {
    const response = await api.signedOut.post('/auth/code').type('json').send('{"email":');
    assertRefused(response, 400, 'INVALID', /not a valid JSON/);
  });

  it('when it has no body', async () => {
    assertRefused(await api.signedOut.post('/auth/code'), 400, 'INVALID', /JSON object/);
  });

  it('when its body is over 1 MB', async () => {
    const response = await api.signedOut.post('/auth/code', { email: 'x'.repeat(1_100_000) });
    assertRefused(response, 413, 'TOO_LARGE', /1 MB/);
  });

  it('when its body is not compressed as it claims', async () => {
    const request = api.signedOut.post('/auth/code', {}).set('Content-Encoding', 'gzip');
    assertRefused(await request, 400, 'INVALID');
  });

  it('when no route has its address', async () => {
    assertRefused(await api.signedOut.get('/nowhere'), 404, 'NOT_FOUND');
  });

  it('when its form is cut short', async () => {
    const start = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF';
    assertRefused(await sendForm(start), 400, 'INVALID', /incomplete/);
  });

  it('when its form has no boundary', async () => {
    assertRefused(await sendForm('text', 'multipart/form-data'), 400, 'INVALID', /damaged/);
  });

  it('when it sends no file', async () => {
    assertRefused(await (await api.createOwner()).post('/media', {}), 400, 'INVALID', /"file"/);
  });

  it('when it sends the file under another name', async () => {
    const response = await (
      await api.createOwner()
    )
      .post('/media')
      .attach('photo', BLANK_PHOTO, 'a.jpg');
    assertRefused(response, 400, 'INVALID', /"file"/);
  });
});
