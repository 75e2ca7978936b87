import {
  LIMITS,
  NEEDS_CHOICES,
  hasChoicesIfNeeded,
  type CustomField,
  type CustomFieldEdit,
  type NewCustomField,
} from '@cardhaul/domain';
import { removeFromContacts } from '../db/contacts';
import { findCustomField, saveCustomField } from '../db/customFields';
import { countActive } from '../db/syncedRows';
import { ApiError, notFound, teamFull } from '../lib/errors';
import { applyEdit, type Created } from './edits';
import type { MemberWrite } from './teamWrite';

async function requireCustomField(write: MemberWrite, id: string): Promise<CustomField> {
  const field = await findCustomField(write, id);
  if (!field) throw notFound('custom field');
  return field;
}

export async function createCustomField(
  write: MemberWrite,
  input: NewCustomField,
): Promise<Created<CustomField>> {
  const existing = await findCustomField(write, input.id);
  if (existing) return { record: existing, isNew: false };
  if ((await countActive(write, 'custom_fields')) >= LIMITS.fieldsPerTeam) {
    throw teamFull('custom fields', LIMITS.fieldsPerTeam);
  }
  return { record: await saveCustomField(write, { ...input, status: 'active' }), isNew: true };
}

export async function editCustomField(
  write: MemberWrite,
  id: string,
  edit: CustomFieldEdit,
): Promise<CustomField> {
  const field = await requireCustomField(write, id);
  if (write.isRepeat || field.status === 'deleted') return field;

  const edited = applyEdit(write, field, edit);
  if (!hasChoicesIfNeeded(edited)) throw new ApiError('INVALID', NEEDS_CHOICES);
  return saveCustomField(write, edited);
}

export async function deleteCustomField(write: MemberWrite, id: string): Promise<CustomField> {
  const field = await requireCustomField(write, id);
  if (field.status === 'deleted') return field;
  await removeFromContacts(write, { fieldId: id });
  return saveCustomField(write, { ...field, status: 'deleted' });
}
