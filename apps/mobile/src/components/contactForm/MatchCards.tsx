import { contactLabel, isDuplicate, type Contact, type Match } from '@cardhaul/domain';
import { StyleSheet, View } from 'react-native';
import type { ContactForm } from '../../hooks/contacts/useContactForm';
import { useFormMatches } from '../../hooks/contacts/useFormMatches';
import { useStyles } from '../../hooks/useTheme';
import type { SaveChoice } from '../../lib/contactForm';
import { spacing, type Theme } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { ContactRow } from '../contacts/ContactRow';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { Text } from '../Text';

type Props = { form: ContactForm; onSave: (choice: SaveChoice) => void };

const MOST_DUPLICATES_SHOWN = 3;

function headingOf({ kind, contact }: Match<Contact>): string {
  if (kind === 'same-number') return `Same number as ${contactLabel(contact)}`;
  if (kind === 'same-address') return `Same address as ${contactLabel(contact)}`;
  return kind === 'same-person' ? 'Already in your contacts' : 'May already be in your contacts';
}

/** The duplicates of a new contact or, when it has none, one colleague that it shares a line with. */
export function MatchCards({ form, onSave }: Props) {
  const styles = useStyles(stylesFor);
  const matches = useFormMatches(form);
  const duplicates = matches.filter(isDuplicate).slice(0, MOST_DUPLICATES_SHOWN);
  const shown = duplicates.length > 0 ? duplicates : matches.slice(0, 1);
  return shown.map((match) => (
    <Card key={match.contact.id} flush>
      <View style={styles.heading}>
        <Icon
          name={isDuplicate(match) ? 'copy-outline' : 'people-outline'}
          size={18}
          colour="accent"
        />
        <Text variant="label" colour="accent" style={styles.words}>
          {headingOf(match)}
        </Text>
      </View>
      <ContactRow contact={match.contact} hint={match.contact.emails[0]} />
      {/* The first duplicate's button is in the footer. */}
      {match !== duplicates[0] && (
        <>
          <Divider inset={0} />
          <Button
            variant="plain"
            label="Same person? Merge"
            onPress={() => onSave({ merge_into: match.contact.id })}
          />
        </>
      )}
    </Card>
  ));
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      backgroundColor: colours.accentSurface,
    },
    words: { flex: 1 },
  });
