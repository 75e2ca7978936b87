import { contactLabel, type Contact } from '@cardhaul/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../Text';
import { Tick } from '../Tick';
import { Touchable } from '../Touchable';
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
  const content = (
    <>
      {selected !== undefined && <Tick checked={selected} />}
      <ContactAvatar contact={contact} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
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
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress(contact)}
      onLongPress={onLongPress && (() => onLongPress(contact))}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
