import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import sharp from 'sharp';
import { drawCard } from '../../dev/drawCard';
import { loadModels } from '../../src/reader/image/models';
import { readCard } from '../../src/reader/readCard';
import { readSide } from '../../src/reader/readSide';
import { turnOffTelemetry } from '../../src/reader/telemetry';
import { photograph, svg, withQrCode } from './photos';

const PERSON = {
  company: 'Kestrel Freight',
  name: 'Marit Oosterveld',
  jobTitle: 'Head of Procurement',
  email: 'marit@kestrel.example',
};
const PRINTED = Object.values(PERSON);

let models;

before(async () => {
  turnOffTelemetry();
  models = await loadModels(1);
});

const read = (card) => readCard(card, models);
const textsOn = async (photo, region?) =>
  (await readSide(photo, models, region)).lines.map(({ text }) => text);
const photoOfPerson = async (options) => photograph(await drawCard(PERSON), options);
const sheetWith = (content) =>
  sharp(svg(content, 1400, 800))
    .jpeg()
    .toBuffer();

/** Drawn once and kept, as not every machine has East Asian fonts. */
const keptCard = (name) => readFileSync(path.join(__dirname, 'cards', `${name}.jpg`));

describe('reading a photo', () => {
  for (const degrees of [40, 180, 270]) {
    it(`gives the lines from the top down when the card is turned ${degrees} degrees`, async () => {
      assert.deepEqual(await textsOn(await photoOfPerson({ degrees, cardWidth: 1050 })), PRINTED);
    });
  }

  it('reads a card that is far away', async () => {
    assert.deepEqual(await textsOn(await photoOfPerson({ cardWidth: 560 })), PRINTED);
  });

  it('leaves out a printed page behind the card', async () => {
    const rows = Array.from(
      { length: 30 },
      (_, row) =>
        `<text x="-200" y="${48 * row - 100}">${'Minutes of the board meeting. '.repeat(5)}</text>`,
    );
    const behind = `<rect width="100%" height="100%" fill="#ddd"/><g transform="rotate(-7)">${rows.join('')}</g>`;
    assert.deepEqual(await textsOn(await photoOfPerson({ behind })), PRINTED);
  });

  it('parts columns that share a baseline', async () => {
    const sheet = await sheetWith(
      '<text x="670" y="400" text-anchor="end">14 Harbour Road</text><text x="725" y="400">Sales Office North</text>',
    );
    assert.deepEqual((await textsOn(sheet)).sort(), ['14 Harbour Road', 'Sales Office North']);
  });

  it('takes the language from the card rather than from the phone, in light print too', async () => {
    const card = await drawCard({ name: 'Michał Dąbrowski', phone: '+48 22 555 01 42' }, 1);
    assert.equal((await textsOn(card, 'US'))[0], 'Michał Dąbrowski');
  });

  it('finds the accents of a name when nothing says where it is from', async () => {
    assert.deepEqual(await textsOn(await drawCard({ name: 'Inés Muñoz' }), 'US'), ['Inés Muñoz']);
  });

  it('reads accents that no model knows by their marks', async () => {
    assert.deepEqual(await textsOn(await drawCard({ name: 'Tomáš Dvořák' }), 'CZ'), [
      'Tomáš Dvořák',
    ]);
  });

  it('reads vertical Japanese with kana', async () => {
    const { lines } = await readSide(keptCard('japaneseVertical'), models);
    const columns = lines.filter(({ vertical }) => vertical).sort((a, b) => b.x - a.x);
    assert.deepEqual(
      columns.map(({ text }) => text.replaceAll(' ', '')),
      ['株式会社ミナト電機', '営業部長', '森田さくら'],
    );
  });

  it('recognises Korean when nothing says where the card is from', async () => {
    assert.deepEqual(await textsOn(keptCard('korean'), 'US'), [
      '푸른바다물산',
      '김서연',
      '대표이사',
    ]);
  });
});

describe('reading a card', () => {
  it('reads both sides as one contact', async () => {
    const [front, back] = [
      await drawCard({ name: PERSON.name }),
      await drawCard({ email: PERSON.email }),
    ];
    const { fields } = await read({ front, back });
    assert.deepEqual(
      [fields.last_name.value, fields.emails[0].value],
      ['Oosterveld', PERSON.email],
    );
  });

  it('reads a QR code in the photo, even with no print beside it', async () => {
    const front = await withQrCode(await sheetWith(''), 'MECARD:N:Berg,Anna;;');
    assert.equal((await read({ front })).fields.last_name.value, 'Berg');
  });

  it('stores a sideways photo upright, without its metadata', async () => {
    const card = await drawCard({ name: PERSON.name });
    const front = await sharp(card)
      .rotate(90)
      .withExif({ IFD0: { Make: 'Phone' } })
      .toBuffer();
    const [{ jpeg }] = (await read({ front })).photos;
    const [left, right] = await sharp(jpeg)
      .resize(2, 1, { fit: 'fill' })
      .greyscale()
      .raw()
      .toBuffer();
    assert.ok(right < left - 20, 'the dark band is on the right again');
    assert.equal((await sharp(jpeg).metadata()).exif, undefined);
  });

  it('stores a tall photo without most of the desk above and below the card', async () => {
    const front = await photoOfPerson({ width: 900, height: 1600, cardWidth: 800 });
    const [{ width, height }] = (await read({ front })).photos;
    assert.deepEqual([width, height], [900, 675]);
  });

  it('says that a blank photo has no text', async () => {
    await assert.rejects(read({ front: await sheetWith('') }), { reason: 'no-text' });
  });

  it('says that half a JPEG is a bad image', async () => {
    const card = await drawCard(PERSON);
    await assert.rejects(read({ front: card.subarray(0, card.length / 2) }), {
      reason: 'bad-image',
    });
  });
});
