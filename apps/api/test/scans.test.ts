import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { LIMITS, thumbnailUrl } from '@cardhaul/domain';
import { createLogger } from '../src/lib/logger';
import { cannedPhoto, failingPhoto } from './support/cannedPhoto';
import { assertRefused } from './support/refusals';
import { useTestApi } from './support/testApi';

const api = useTestApi({ logger: createLogger('silent') });

const CARD = cannedPhoto({ first_name: 'Ann' });

const readsUsed = async (person) => (await person.get('/plan')).body.card_reads.used;
const watchReader = (test) => test.mock.method(api.context.reader, 'read').mock;

describe('reading a card', () => {
  it("answers with the reader's fields", async () => {
    const { body } = await (await api.createOwner()).extract(CARD).expect(200);
    assert.deepEqual(body.fields.first_name, { value: 'Ann', confidence: 0.95 });
  });

  it('stores the photo and its thumbnail for the team', async () => {
    const { owner, viewer } = await api.createTeam();
    const [{ blob_url }] = (await owner.extract(CARD)).body.images;
    await viewer.get(blob_url).expect('Content-Type', 'image/jpeg');
    await viewer.get(thumbnailUrl(blob_url)).expect('Content-Type', 'image/jpeg');
  });

  it("hands the reader the phone's region and the badge's code", async (test) => {
    const reader = watchReader(test);
    await (await api.createOwner()).extract(CARD).field({ region: 'de', code: 'Größe 42' });
    const [{ region, code }] = reader.calls[0].arguments;
    assert.deepEqual([region, code], ['DE', 'Größe 42']);
  });

  it('accepts a badge code with a NUL byte in it', async () => {
    await (await api.createOwner()).extract(CARD).field('code', 'A\0B').expect(200);
  });
});

describe('a scan that is sent again', () => {
  it('gets the stored result without being read twice', async (test) => {
    const reader = watchReader(test);
    const [owner, id] = [await api.createOwner(), randomUUID()];
    const { body } = await owner.extract(CARD, id);
    await owner.extract(CARD, id).expect(200, body);
    assert.equal(reader.callCount(), 1);
  });

  it('gets the same photo ids when both copies arrive at once', async () => {
    const [owner, id] = [await api.createOwner(), randomUUID()];
    const [first, second] = await Promise.all([owner.extract(CARD, id), owner.extract(CARD, id)]);
    assert.deepEqual([second.status, second.body], [200, first.body]);
  });

  it('is read afresh when it has gained a back', async () => {
    const [owner, id] = [await api.createOwner(), randomUUID()];
    await owner.extract(CARD, id);
    const { body } = await owner.extract(CARD, id).attach('back', CARD, 'back.jpg');
    assert.deepEqual(
      body.images.map((image) => image.side),
      ['front', 'back'],
    );
  });

  it('counts as one read', async () => {
    const [owner, id] = [await api.createOwner(), randomUUID()];
    await owner.extract(CARD, id);
    await owner.extract(CARD, id).attach('back', CARD, 'back.jpg');
    assert.equal(await readsUsed(owner), 1);
  });

  it('is read at most ten times, whatever it gains', async () => {
    const [owner, id] = [await api.createOwner(), randomUUID()];
    const sendWithCode = (code) => owner.extract(CARD, id).field({ code });
    for (let code = 1; code <= 10; code++) await sendWithCode(code).expect(200);
    assertRefused(await sendWithCode(11), 422, 'UNREADABLE', /10 times/);
  });
});

describe('a scan that cannot be read', () => {
  const causes = {
    'no-text': /No text/,
    'bad-image': /damaged/,
    timeout: /too long/,
    crashed: /stopped/,
  };
  for (const [reason, cause] of Object.entries(causes)) {
    it(`is unreadable when the reader reports ${reason}`, async () => {
      const response = await (await api.createOwner()).extract(failingPhoto(reason));
      assertRefused(response, 422, 'UNREADABLE', cause);
    });
  }

  it('is told when to come back while the reader is busy', async () => {
    const scan = (await api.createOwner()).extract(failingPhoto('busy'));
    assertRefused(await scan.expect('Retry-After', /^\d+$/), 503, 'BUSY');
  });

  it('does not count as a read', async () => {
    const owner = await api.createOwner();
    await owner.extract(failingPhoto('no-text'));
    assert.equal(await readsUsed(owner), 0);
  });

  it('is refused when it is no image', async () => {
    const response = await (await api.createOwner()).extract(Buffer.from('Dear Ann'));
    assertRefused(response, 415, 'UNSUPPORTED_TYPE', /not a JPEG/);
  });

  it('is refused when it is over 10 MB', async () => {
    const response = await (
      await api.createOwner()
    ).extract(Buffer.concat([CARD], LIMITS.imageBytes + 1));
    assertRefused(response, 413, 'TOO_LARGE', /10 MB/);
  });
});
