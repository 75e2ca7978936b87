import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { LIMITS, mediaUrl, thumbnailUrl } from '@cardhaul/domain';
import sharp from 'sharp';
import { clearExpired } from '../src/jobs/housekeeping';
import { createLogger } from '../src/lib/logger';
import { BLANK_PHOTO } from './support/cannedPhoto';
import { eventually } from './support/eventually';
import { assertRefused } from './support/refusals';
import { beginUpload } from './support/slowUpload';
import { useTestApi } from './support/testApi';

const api = useTestApi({ logger: createLogger('silent') });

const padded = (start, size = 1000) => Buffer.concat([Buffer.from(start, 'latin1')], size);
const recording = (brand, size?) => padded(`\0\0\0\x18ftyp${brand}\0\0\0\0isommp42`, size);
const pdf = (size?) => padded('%PDF-1.4\n', size);

const picture = (width, height, channels = 3) =>
  sharp({ create: { width, height, channels, background: '#33669980' } });

async function uploadAndFetch(bytes, addressOf = (url) => url) {
  const owner = await api.createOwner();
  const { body } = await owner.upload(bytes).expect(201);
  return owner.get(addressOf(body.url)).responseType('blob').expect(200);
}

const storedImage = async (image, addressOf?) =>
  sharp((await uploadAndFetch(await image.toBuffer(), addressOf)).body).metadata();

const storedFiles = () => fs.readdir(api.context.config.mediaDir, { recursive: true });

/** The next write gets half of its bytes onto the disk. */
function fillDisk(test) {
  const { writeFile } = fs;
  test.mock.method(fs, 'writeFile').mock.mockImplementationOnce(async (file, bytes) => {
    await writeFile(file, bytes.subarray(0, bytes.length / 2));
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
}

describe('an uploaded image', () => {
  it('loses its location and other metadata', async () => {
    const located = picture(80, 40).withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });
    assert.equal((await storedImage(located.jpeg())).exif, undefined);
  });

  it('is turned upright', async () => {
    const { width, height } = await storedImage(
      picture(80, 40).withMetadata({ orientation: 6 }).jpeg(),
    );
    assert.deepEqual([width, height], [40, 80]);
  });

  it('is shrunk to 1600 px', async () => {
    assert.equal((await storedImage(picture(2000, 100).webp())).width, 1600);
  });

  it('keeps its transparency', async () => {
    assert.ok((await storedImage(picture(80, 40, 4).png())).hasAlpha);
  });

  it('has a small thumbnail', async () => {
    assert.equal((await storedImage(picture(1600, 900).jpeg(), thumbnailUrl)).width, 320);
  });
});

describe('a stored file', () => {
  for (const [phone, brand] of Object.entries({ iPhone: 'M4A ', Android: 'mp42' })) {
    it(`is served as audio when an ${phone} recorded it`, async () => {
      assert.equal((await uploadAndFetch(recording(brand))).type, 'audio/mp4');
    });
  }

  it('comes back whole when it is a PDF of exactly 20 MB', async () => {
    const brochure = pdf(LIMITS.brochureBytes);
    assert.ok((await uploadAndFetch(brochure)).body.equals(brochure));
  });

  it('is served in the ranges that a player asks for', async () => {
    const owner = await api.createOwner();
    const { body } = await owner.upload(recording('M4A '));
    const part = owner.get(body.url).set('Range', 'bytes=0-1');
    await part.expect(206).expect('Content-Range', 'bytes 0-1/1000');
  });

  it('has no range past its end', async () => {
    const owner = await api.createOwner();
    const { body } = await owner.upload(recording('M4A '));
    await owner.get(body.url).set('Range', 'bytes=5000-').expect(416);
  });

  it('stays as it is when its id is sent again', async () => {
    const owner = await api.createOwner();
    const { body } = await owner.upload(pdf(100)).expect(201);
    await owner.upload(pdf(200), body.id).expect(200, body);
    await owner.get(body.url).expect('Content-Length', '100');
  });

  it('cannot be taken over by another team that sends its id', async () => {
    const { body } = await (await api.createOwner()).upload(pdf());
    assertRefused(await (await api.createOwner()).upload(pdf(), body.id), 409, 'CONFLICT');
  });
});

describe('an upload is refused', () => {
  const unsupported = {
    'an SVG': '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    'an HTML page': '<!doctype html><script>alert(1)</script>',
    'an empty file': '',
    'half a JPEG': BLANK_PHOTO.subarray(0, 60),
  };
  for (const [name, content] of Object.entries(unsupported)) {
    it(`when it is ${name}, whatever it is called`, async () => {
      const upload = (await api.createOwner()).post('/media');
      const response = await upload.attach('file', Buffer.from(content), 'brochure.pdf');
      assertRefused(response, 415, 'UNSUPPORTED_TYPE');
    });
  }

  const oversize = {
    'an image over 10 MB': () => padded(BLANK_PHOTO, LIMITS.imageBytes + 1),
    'a recording over 10 MB': () => recording('M4A ', LIMITS.audioBytes + 1),
    'a PDF over 20 MB': () => pdf(LIMITS.brochureBytes + 1),
    'an image over 50 megapixels': () => picture(10_000, 5001).jpeg().toBuffer(),
  };
  for (const [name, make] of Object.entries(oversize)) {
    it(`when it is ${name}, with that limit named`, async () => {
      const response = await (await api.createOwner()).upload(await make());
      assertRefused(response, 413, 'TOO_LARGE', new RegExp(name.split(' over ')[1]));
    });
  }
});

describe('a user with 200 MB of uploads under way', () => {
  it('is refused one more, until the others have ended', async () => {
    const owner = await api.createOwner();
    // An upload that does not state its length counts as 20 MB.
    const begun = Array.from({ length: 11 }, () => beginUpload(api.url, owner.token));
    const uploads = await Promise.all(begun);
    assert.equal(await Promise.race(uploads.map((upload) => upload.status)), 429);

    for (const upload of uploads) upload.abandon();
    assert.ok(await eventually(async () => (await owner.upload(pdf())).ok));
  });
});

describe('a full media disk', () => {
  it('is named as the cause, and leaves no part of the file behind', async (test) => {
    const owner = await api.createOwner();
    const before = await storedFiles();
    fillDisk(test);
    assertRefused(await owner.upload(BLANK_PHOTO), 507, 'STORAGE_FULL', /out of space/);
    assert.deepEqual(await storedFiles(), before);
  });

  it('takes the same upload once there is room again', async (test) => {
    const [owner, id] = [await api.createOwner(), randomUUID()];
    fillDisk(test);
    await owner.upload(BLANK_PHOTO, id).expect(507);
    await owner.upload(BLANK_PHOTO, id).expect(201);
    await owner.get(mediaUrl(id)).expect(200);
  });
});

describe('housekeeping', () => {
  it('clears a file that was left half written, but not one being written now', async () => {
    const incoming = path.join(api.context.config.mediaDir, 'incoming');
    const current = `${Date.now()}-current`;
    await fs.writeFile(path.join(incoming, '1000-abandoned'), 'half');
    await fs.writeFile(path.join(incoming, current), 'half');
    await clearExpired(api.context);
    assert.deepEqual(await fs.readdir(incoming), [current]);
  });
});
