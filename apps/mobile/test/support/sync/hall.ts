import { afterEach } from 'node:test';
import { useTestApi as setUpTestApi } from '../../../../api/test/support/testApi';
import { HeadlessPhone } from './headlessPhone';

/** The start of an .m4a file, which is as far as the server looks. */
export const RECORDING = Buffer.from('\0\0\0\x18ftypM4A \0\0\0\0M4A isom\0\0\0\x08free', 'latin1');

/** A collection as the server holds it, without tombstones. */
export async function onServer({ person }, collection) {
  const { body } = await person.get(`/${collection}`);
  return body.items.filter(({ status }) => status !== 'deleted' && status !== 'merged');
}

export const noteTextsOnServer = async (phone) =>
  (await onServer(phone, 'notes')).map(({ text }) => text);

/** The real API for the tests of one file, and phones that are switched off after each test. */
export function setUpHall() {
  const api = setUpTestApi();
  const phones = [];

  async function phoneOf(person?, apiUrl = api.url) {
    const phone = new HeadlessPhone(apiUrl, person);
    phones.push(phone);
    await phone.launch();
    if (phone.workspace) await phone.sync();
    return phone;
  }

  /** A new team, with the phones of its owner and one member. */
  async function twoPhones() {
    const team = await api.createTeam({ roles: ['member'] });
    const [owner, member] = await Promise.all(team.people.map((person) => phoneOf(person)));
    return { owner, member };
  }

  /** The same, both showing one contact. */
  async function twoPhonesWithContact(fields = {}) {
    const { owner, member } = await twoPhones();
    const id = await owner.workspace.create('contacts', { first_name: 'Ann', ...fields });
    await owner.sync();
    await member.sync();
    return { owner, member, contact: member.find('contacts', id) };
  }

  const onePhone = async () => phoneOf((await api.createTeam({ roles: [] })).owner);
  const switchOff = () => Promise.all(phones.splice(0).map((phone) => phone.kill()));
  afterEach(switchOff);

  return { api, phoneOf, onePhone, twoPhones, twoPhonesWithContact, switchOff };
}

export const taskFor = (phone, contactId) => ({
  title: 'Send the price list',
  contact_id: contactId,
  assignee_id: phone.person.id,
  due_at: '2999-01-01T09:00:00Z',
});
