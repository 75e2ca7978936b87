import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  boothEditSchema,
  cardEditSchema,
  codeCheckSchema,
  contactEditSchema,
  joinTeamSchema,
  mediaUrl,
  newContactSchema,
  newEventSchema,
  newNoteSchema,
  newTagSchema,
} from '../src';

const id = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

/** What any of the schemas needs. Each ignores the rest. */
const BODY = {
  id,
  version: 1,
  contact_id: id,
  company: 'Acme',
  name: 'Expo',
  start_date: '2027-03-09',
};

const phone = (label) => ({ phones: [{ label, number: '+442079460000' }] });
const recording = (duration_s) => ({ audio_url: mediaUrl(id), duration_s });

const SAME_MEANING = {
  'null for an empty value': [newContactSchema, { last_name: null, distinct_from: null }, {}],
  'blank rows': [newContactSchema, { emails: [' '], phones: [{ number: '' }], websites: [''] }, {}],
  'a cell phone': [newContactSchema, phone('Cell'), phone('mobile')],
  'an office phone': [newContactSchema, phone('office'), phone('work')],
  'an unknown kind of phone': [newContactSchema, phone('pager'), phone('other')],
  'one look-alike': [newContactSchema, { distinct_from: id }, { distinct_from: [id] }],
  'a photo named by its address': [
    newContactSchema,
    { images: [{ blob_url: mediaUrl(id), side: 'front' }] },
    { images: [{ id, side: 'front' }] },
  ],
  'lost values by field': [
    contactEditSchema,
    { lost_values: { job_title: 'CEO' } },
    { lost_values: [{ field: 'job_title', value: 'CEO' }] },
  ],
  'a text note without its kind': [newNoteSchema, { text: 'Hi' }, { kind: 'text', text: 'Hi' }],
  'a fraction of a second': [
    newNoteSchema,
    { kind: 'voice', ...recording(180.04) },
    { kind: 'voice', ...recording(180) },
  ],
  "a colour's name": [newTagSchema, { colour: 'red' }, { colour: '#E5484D' }],
  'a blank end date': [newEventSchema, { end_date: '' }, {}],
  'null for a description': [boothEditSchema, { description: null }, { description: '' }],
};

describe('a request body is understood', () => {
  for (const [what, [schema, sent, plain]] of Object.entries(SAME_MEANING)) {
    it(`with ${what}`, () => {
      assert.deepEqual(schema.parse({ ...BODY, ...sent }), schema.parse({ ...BODY, ...plain }));
    });
  }
});

describe('a huge text is refused before it is normalised, which could take minutes,', () => {
  const fields = [
    ['email', codeCheckSchema],
    ['code', codeCheckSchema],
    ['invite_code', joinTeamSchema],
    ['slug', cardEditSchema],
    ['phone', cardEditSchema],
  ];
  for (const [field, schema] of fields) {
    it(`as the ${field}`, (test) => {
      const normalise = test.mock.method(String.prototype, 'normalize').mock;
      const { success } = schema.shape[field].safeParse('1'.repeat(100_000));
      assert.deepEqual([success, normalise.callCount()], [false, 0]);
    });
  }
});
