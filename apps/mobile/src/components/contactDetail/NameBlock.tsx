import { contactLabel, type Contact } from '@cardhaul/domain';
import { View } from 'react-native';
import { Text } from '../Text';
import { ContactTags } from './ContactTags';

type Props = { contact: Contact };

export function NameBlock({ contact }: Props) {
  const name = contactLabel(contact);
  return (
    <View>
      <Text role="heading" variant="title" centred selectable>
        {name}
      </Text>
      {contact.job_title ? (
        <Text variant="detail" colour="mutedText" centred selectable>
          {contact.job_title}
        </Text>
      ) : null}
      {contact.company && contact.company !== name ? (
        <Text centred selectable>
          {contact.company}
        </Text>
      ) : null}
      <ContactTags contact={contact} />
    </View>
  );
}
