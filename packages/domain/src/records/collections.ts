import type { Contact } from './contact';
import type { CustomField } from './customField';
import type { TeamEvent } from './event';
import type { Note } from './note';
import type { Tag } from './tag';
import type { Task } from './task';
import type { Member } from './team';

/** The record that each collection holds. A collection's name is also its path in the API. */
export type RecordOf = {
  members: Member;
  tags: Tag;
  events: TeamEvent;
  fields: CustomField;
  contacts: Contact;
  notes: Note;
  tasks: Task;
};
export type CollectionName = keyof RecordOf;

/** Each collection comes after those that its records refer to. */
export const COLLECTIONS: readonly CollectionName[] = [
  'members',
  'tags',
  'events',
  'fields',
  'contacts',
  'notes',
  'tasks',
];
