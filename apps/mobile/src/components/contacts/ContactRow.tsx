import { contactLabel, type Contact } from '@cardhaul/domain';
import type { ReactNode } from 'react';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { Tick } from '../Tick';
import { ContactAvatar } from './ContactAvatar';

type Props = {
  contact: Contact;
  onPress?: (contact: Contact) => void;
  onLongPress?: (contact: Contact) => void;
  /** Makes the row a checkbox. */
  selected?: boolean;
  /** A last line, such as the note that a search matched. */
  hint?: string | null;
  trailing?: ReactNode;
};

export function ContactRow({ contact, onPress, onLongPress, selected, hint, trailing }: Props) {
  const name = contactLabel(contact);
  const company = contact.company === name ? null : contact.company;
  return (
    <ListRow
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={onPress && (() => onPress(contact))}
      onLongPress={onLongPress && (() => onLongPress(contact))}
      leading={
        <>
          {selected !== undefined && <Tick checked={selected} />}
          <ContactAvatar contact={contact} />
        </>
      }
      trailing={trailing}
    >
      <Text variant="strong" numberOfLines={2}>
        {name}
      </Text>
      {contact.job_title ? (
        <Text variant="detail" colour="mutedText" numberOfLines={1}>
          {contact.job_title}
        </Text>
      ) : null}
      {company ? (
        <Text variant="detail" numberOfLines={1}>
          {company}
        </Text>
      ) : null}
      {hint ? (
        <Text variant="detail" colour="accent" numberOfLines={1}>
          {hint}
        </Text>
      ) : null}
    </ListRow>
  );
}
