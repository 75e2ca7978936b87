// What the people at a booth, their phones and the Wi-Fi may do next.
import { mediaUrl } from '@cardhaul/domain';
import fc from 'fast-check';
import { cannedPhoto } from '../../../../api/test/support/cannedPhoto';
import { RECORDING, taskFor } from './hall';
import { answerLost, dropped, loginJson, loginPage, onlyFor, working } from './networks';

const HOUR_MS = 3_600_000;
const TROUBLES = [dropped, answerLost, answerLost, loginPage(200), loginPage(401), loginJson];

/** What the app confirmed to its people, and so what the server must end up with. */
export function createLedger() {
  let count = 0;
  return {
    uniqueText: () => `value${(count += 1)}x`,
    contacts: [],
    scans: [],
    notes: [],
    values: [],
    /** Values that someone saw and chose to replace, which need no note. */
    replaced: new Set(),
  };
}

const oneOf = (list, choice) => list[choice % list.length];

/** A step that needs a contact does nothing on a phone that shows none. */
const withContact = (step) => (turn) => {
  const contact = oneOf(turn.phone.list('contacts'), turn.choice);
  return contact && step({ ...turn, contact });
};

const editOf = (field) =>
  withContact(async ({ workspace, contact, ledger }) => {
    const value = ledger.uniqueText();
    ledger.replaced.add(contact[field]);
    await workspace.update('contacts', contact, { [field]: value });
    ledger.values.push(value);
  });

export const saveScan = (workspace, scan) =>
  workspace.scans.save(scan.id, { last_name: scan.id, source: 'card' });

const STEPS = {
  // Addresses repeat, so the server merges some of these by itself.
  async addContact({ workspace, choice, ledger }) {
    const contact = { job_title: ledger.uniqueText(), emails: [`ann.lee${choice % 3}@acme.com`] };
    ledger.contacts.push(await workspace.create('contacts', contact));
    ledger.values.push(contact.job_title);
  },
  addToExisting: withContact(async ({ workspace, contact, ledger }) => {
    const company = ledger.uniqueText();
    ledger.contacts.push(await workspace.create('contacts', { company, merge_into: contact.id }));
    ledger.values.push(company);
  }),
  editTitle: editOf('job_title'),
  editCompany: editOf('company'),
  addEmail: withContact(async ({ workspace, contact, ledger }) => {
    const value = ledger.uniqueText();
    await workspace.update('contacts', contact, {
      emails: [...contact.emails, `${value}@acme.com`],
    });
    ledger.values.push(value);
  }),
  addTag: withContact(async ({ workspace, contact, choice }) => {
    const tagId = await workspace.create('tags', {
      name: oneOf(['Hot lead', 'HOT LEAD', 'North'], choice),
    });
    await workspace.update('contacts', contact, { tag_ids: [...contact.tag_ids, tagId] });
  }),
  addNote: withContact(async ({ workspace, contact, ledger }) => {
    const text = ledger.uniqueText();
    await workspace.create('notes', { contact_id: contact.id, kind: 'text', text });
    ledger.notes.push(text);
  }),
  addVoiceNote: withContact(async ({ phone, workspace, contact, ledger }) => {
    const recording = await workspace.keepFile(phone.files.putInCache(RECORDING, 'm4a'), 'm4a');
    const audio_url = mediaUrl(recording.id);
    await workspace.create(
      'notes',
      { contact_id: contact.id, kind: 'voice', audio_url, duration_s: 5 },
      [recording],
    );
    ledger.notes.push(audio_url);
  }),
  addTask: withContact(({ phone, workspace, contact }) =>
    workspace.create('tasks', taskFor(phone, contact.id)),
  ),
  finishTasks: ({ phone, workspace }) =>
    workspace.updateMany('tasks', phone.list('tasks'), () => ({ status: 'done' })),
  deleteContact: withContact(({ workspace, contact }) => workspace.remove('contacts', contact.id)),
  restoreContact({ workspace, choice }) {
    const contact = oneOf(workspace.records.tombstones('contacts'), choice);
    return contact && workspace.restoreContact(contact.id);
  },
  mergeContacts: withContact(({ phone, workspace, contact, choice }) => {
    const survivor = oneOf(phone.list('contacts'), choice + 1);
    return survivor !== contact && workspace.mergeContacts(contact.id, survivor.id);
  }),
  async scanWithNote({ phone, workspace, ledger }) {
    const id = await workspace.scans.capture({
      photo: phone.photograph(cannedPhoto({ company: 'Acme' })),
    });
    ledger.scans.push(id);
    const text = ledger.uniqueText();
    await workspace.scans.addNote(id, { text });
    ledger.notes.push(text);
  },
  saveScans: ({ workspace }) =>
    Promise.all(workspace.listScans().map((scan) => saveScan(workspace, scan))),

  sync: ({ phone }) => phone.sync(),
  loseSignal: ({ phone }) => phone.goOffline(),
  loseAnswersToWrites({ phone }) {
    phone.network = onlyFor(/^(POST|PATCH|DELETE)/, answerLost);
    return phone.sync();
  },
  joinBadWifi({ phone, choice }) {
    const mix = fc.oneof(fc.constant(working), fc.constantFrom(...TROUBLES));
    const fates = fc.sample(mix, { seed: choice, numRuns: 101 });
    let requests = 0;
    phone.network = (url, init) => oneOf(fates, (requests += 1))(url, init);
    return phone.sync();
  },
  setClock({ phone, choice }) {
    phone.clockOffsetMs = oneOf([-72, -1, 0, 1, 72], choice) * HOUR_MS;
  },
  restart: ({ phone }) => phone.restart(),
  dieSoon: ({ phone, choice }) => phone.killAfterWrites(choice % 6),
};

// Conflicts need two edits of one field with no signal between, so those steps come up more often.
const WEIGHTS = {
  editTitle: 8,
  loseSignal: 4,
  loseAnswersToWrites: 3,
  joinBadWifi: 3,
  sync: 2,
  dieSoon: 2,
};
const weighted = (name) => ({ arbitrary: fc.constant(name), weight: WEIGHTS[name] ?? 1 });

export const anyStep = fc.record({
  name: fc.oneof(...Object.keys(STEPS).map(weighted)),
  phone: fc.nat(2),
  choice: fc.nat(999),
});

export async function takeStep(phone, { name, choice }, ledger) {
  if (phone.isKilled) await phone.restart();
  try {
    await STEPS[name]({ phone, workspace: phone.workspace, choice, ledger });
  } catch (error) {
    if (!phone.isKilled) throw error;
  }
}
