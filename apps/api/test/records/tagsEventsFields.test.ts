import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import {
  ANN,
  addAnn,
  addContact,
  addEvent,
  addField,
  addTag,
  edit,
  idsOf,
  pullOne,
  pullPage,
  remove,
  sendEdit,
  sendNew,
} from '../support/records';
import { assertRefused, lowerLimit } from '../support/refusals';
import { useTestApi } from '../support/testApi';

const api = useTestApi();
let admin, member;

beforeEach(async () => {
  ({ admin, member } = await api.createTeam());
});

describe('tags', () => {
  it('are one tag when their names differ only in case or spacing', async () => {
    const first = await addTag(admin, 'Territory North');

    const second = await addTag(member, ' territory  NORTH');

    assert.deepEqual([second.status, second.merged_into], ['merged', first.id]);
  });

  it('reach a contact through the id of the later twin', async () => {
    const [first, twin] = [await addTag(admin, 'Hot'), await addTag(member, 'hot')];

    assert.deepEqual((await addAnn(member, { tag_ids: [twin.id] })).tag_ids, [first.id]);
  });

  it('are listed once when a contact names both twins', async () => {
    const tags = [await addTag(admin, 'Hot'), await addTag(member, 'hot')];

    assert.deepEqual((await addAnn(member, { tag_ids: idsOf(tags) })).tag_ids, [tags[0].id]);
  });

  it("cannot be renamed to another tag's name", async () => {
    await addTag(admin, 'Hot');

    const { body } = await sendEdit(admin, 'tags', await addTag(admin), { name: 'HOT' }).expect(
      409,
    );

    assert.equal(body.error.message, 'There is already a tag called “Hot”.');
  });

  it('can have the case of their own name corrected', async () => {
    assert.equal(
      (await edit(admin, 'tags', await addTag(member, 'dach'), { name: 'DACH' })).name,
      'DACH',
    );
  });

  it('free their name when deleted', async () => {
    await remove(admin, 'tags', await addTag(admin, 'Hot'));

    assert.equal((await addTag(member, 'Hot')).status, 'active');
  });
});

describe('events', () => {
  it('keep their dates as calendar days', async () => {
    const { start_date, end_date } = await addEvent(admin, {
      start_date: '2027-03-09',
      end_date: '2027-03-11',
    });

    assert.deepEqual([start_date, end_date], ['2027-03-09', '2027-03-11']);
  });

  it('cannot be moved to start after they end', async () => {
    const event = await addEvent(admin, { end_date: '2027-03-11' });

    await sendEdit(admin, 'events', event, { start_date: '2027-03-12' }).expect(400);
  });
});

describe('custom fields', () => {
  const holding = (field, value) => ({ ...ANN, custom_values: [{ field_id: field.id, value }] });

  it('refuse words for a number, naming the field', async () => {
    const budget = await addField(admin, { label: 'Budget', type: 'number' });

    const { body } = await sendNew(member, 'contacts', holding(budget, 'plenty')).expect(400);

    assert.match(body.error.message, /^Budget takes a number/);
  });

  it('keep a queued value whose choice was withdrawn meanwhile', async () => {
    const size = await addField(admin, { type: 'choice', choices: ['Small', 'Large'] });
    await edit(admin, 'fields', size, { choices: ['Small'] });

    assert.equal((await addAnn(member, holding(size, 'Large'))).custom_values[0].value, 'Large');
  });

  it('cannot lose their last choice', async () => {
    const size = await addField(admin, { type: 'choice', choices: ['Small'] });

    await sendEdit(admin, 'fields', size, { choices: [] }).expect(400);
  });
});

const KINDS = [
  {
    collection: 'tags',
    add: addTag,
    limit: 'tagsPerTeam',
    field: 'tag_ids',
    naming: (id) => [id],
    empty: [],
  },
  {
    collection: 'events',
    add: addEvent,
    limit: 'eventsPerTeam',
    field: 'event_id',
    naming: (id) => id,
    empty: null,
  },
  {
    collection: 'fields',
    add: addField,
    limit: 'fieldsPerTeam',
    field: 'custom_values',
    naming: (id) => [{ field_id: id, value: 'Globex' }],
    empty: [],
  },
];

for (const { collection, add, field, naming, empty } of KINDS) {
  describe(`deleting one of the ${collection}`, () => {
    it("takes it off the contacts on teammates' phones", async () => {
      const record = await add(admin);
      await addAnn(member, { [field]: naming(record.id) });
      await addContact(member, { [field]: naming((await add(admin)).id) });
      const { cursor } = await pullPage(member, 'contacts');

      await remove(admin, collection, record);

      const { items } = await pullPage(member, 'contacts', cursor);
      assert.deepEqual(
        items.map((contact) => contact[field]),
        [empty],
      );
    });

    it('does not make a queued edit that names it fail', async () => {
      const record = await add(admin);
      const opened = await addAnn(member, { [field]: naming(record.id) });
      await remove(admin, collection, record);

      const edited = await edit(member, 'contacts', opened, {
        company: 'Acme',
        [field]: naming(record.id),
      });

      assert.deepEqual([edited.company, edited[field]], ['Acme', empty]);
    });

    it('does not make a queued renaming of it fail', async () => {
      const opened = await add(admin);
      const deleted = await remove(admin, collection, opened);

      assert.deepEqual(
        await edit(admin, collection, opened, { name: 'New', label: 'New' }),
        deleted,
      );
    });
  });
}

describe('a team that has reached its limit', () => {
  for (const { collection, add, limit } of KINDS) {
    it(`of ${collection} takes one more only after a deletion`, async (test) => {
      lowerLimit(test, limit, 1);
      const first = await add(admin);
      const another = { ...first, id: randomUUID(), name: 'Another' };
      assertRefused(await sendNew(admin, collection, another), 409, 'CONFLICT', /up to 1 /);

      await remove(admin, collection, first);

      await sendNew(admin, collection, another).expect(201);
    });
  }
});

it("leaves a contact's other tags, event and custom values when one tag is deleted", async () => {
  const [doomed, kept] = [await addTag(admin), await addTag(admin)];
  const contact = await addAnn(member, {
    tag_ids: [doomed.id, kept.id],
    event_id: (await addEvent(admin)).id,
    custom_values: [{ field_id: (await addField(admin)).id, value: 'Globex' }],
  });

  await remove(admin, 'tags', doomed);

  assert.deepEqual(await pullOne(member, 'contacts', contact), { ...contact, tag_ids: [kept.id] });
});
