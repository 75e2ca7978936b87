import type { Contact, Note, Tag } from '@cardhaul/domain';
import { detailsText, headingText, phonesText, tagNamesOf } from './contactText';
import { listChanges } from './listChanges';
import { searchable } from './searchTerms';

type Entry = {
  heading: string;
  details: string;
  phones: string;
  notes: Map<Note, string>;
  text: string;
};
type Records = { contacts: readonly Contact[]; notes: readonly Note[]; tags: readonly Tag[] };

/** `text` is all of the contact's words: its heading, details and notes. */
export type IndexedContact = Pick<Entry, 'heading' | 'phones' | 'text'> & { contact: Contact };

/** Few enough to fold within a frame on a slow phone. */
const RECORDS_PER_STEP = 500;

/**
 * Each contact's folded text, with its notes. Folding is the slow part of searching, so `update`
 * only queues the records that changed, and `step` folds them a few at a time.
 */
export class ContactIndex {
  private known: Records = { contacts: [], notes: [], tags: [] };
  private tagsById = new Map<string, Tag>();
  private entries = new Map<string, Entry>();
  private steps: (() => void)[] = [];

  get isComplete(): boolean {
    return this.steps.length === 0;
  }

  update(records: Records): void {
    const contacts = listChanges(this.known.contacts, records.contacts);
    const notes = listChanges(this.known.notes, records.notes);
    const tags = listChanges(this.known.tags, records.tags);
    const retagged = carrying([...tags.added, ...tags.removed], this.known.contacts);
    this.known = records;
    this.tagsById = new Map(records.tags.map((tag) => [tag.id, tag]));
    this.queue(retagged.concat(contacts.added), (contact) => this.addContact(contact));
    this.queue(notes.removed, (note) => this.removeNote(note));
    this.queue(notes.added, (note) => this.addNote(note));
  }

  step(): void {
    this.steps.shift()?.();
  }

  /** Leaves out the contacts that are still queued. */
  lookUp(contacts: Contact[]): IndexedContact[] {
    const found: IndexedContact[] = [];
    contacts.forEach((contact) => {
      const entry = this.entries.get(contact.id);
      if (entry)
        found.push({ contact, heading: entry.heading, phones: entry.phones, text: entry.text });
    });
    return found;
  }

  /** The contact's tag names and notes, as they were written. */
  tagsAndNotesOf(contact: Contact): string[] {
    const notes = [...this.entryOf(contact.id).notes.keys()];
    return [...tagNamesOf(contact, this.tagsById), ...notes.map((note) => note.text ?? '')];
  }

  private queue<Item>(items: Item[], index: (item: Item) => void): void {
    for (let start = 0; start < items.length; start += RECORDS_PER_STEP) {
      this.steps.push(() => items.slice(start, start + RECORDS_PER_STEP).forEach(index));
    }
  }

  private addContact(contact: Contact): void {
    const entry = this.entryOf(contact.id);
    entry.heading = headingText(contact);
    entry.details = detailsText(contact, this.tagsById);
    entry.phones = phonesText(contact);
    entry.text = wholeText(entry);
  }

  private removeNote(note: Note): void {
    const entry = this.entryOf(note.contact_id);
    entry.notes.delete(note);
    entry.text = wholeText(entry);
  }

  private addNote(note: Note): void {
    const entry = this.entryOf(note.contact_id);
    entry.notes.set(note, searchable(note.text ?? ''));
    entry.text = wholeText(entry);
  }

  private entryOf(contactId: string): Entry {
    let entry = this.entries.get(contactId);
    if (!entry) {
      entry = { heading: '', details: '', phones: '', notes: new Map(), text: '' };
      this.entries.set(contactId, entry);
    }
    return entry;
  }
}

const wholeText = ({ heading, details, notes }: Entry) =>
  [heading, details, ...notes.values()].join('\n');

function carrying(tags: Tag[], contacts: readonly Contact[]): Contact[] {
  if (tags.length === 0) return [];
  return contacts.filter((contact) => tags.some((tag) => contact.tag_ids.includes(tag.id)));
}
