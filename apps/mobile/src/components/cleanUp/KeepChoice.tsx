import { contactLabel, memberName, type Contact } from '@cardhaul/domain';
import { StyleSheet, View } from 'react-native';
import { useRecord } from '../../hooks/useRecord';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../hooks/useTheme';
import { formatMoment } from '../../lib/dates';
import { radius, spacing, type Theme } from '../../theme';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { Text } from '../Text';
import { Tick } from '../Tick';
import { Touchable } from '../Touchable';

type Props = { contact: Contact; kept: boolean; onPress: () => void };

/** The head of one column of the comparison. Tapping it makes that contact the one to keep. */
export function KeepChoice({ contact, kept, onPress }: Props) {
  const styles = useStyles(stylesFor);
  const { now } = useServices();
  const name = contactLabel(contact);
  const origin = `${memberName(useRecord('members', contact.owner_id))}\n${formatMoment(contact.created_at, now())}`;
  return (
    <Touchable
      role="radio"
      aria-label={`Keep ${name}`}
      accessibilityHint={`Added by ${origin}`}
      aria-checked={kept}
      onPress={onPress}
      style={[styles.choice, kept && styles.kept]}
    >
      <View style={styles.top}>
        <ContactAvatar contact={contact} />
        <Tick checked={kept} />
      </View>
      <Text variant="strong" numberOfLines={3}>
        {name}
      </Text>
      <Text variant="caption" colour="mutedText">
        By {origin}
      </Text>
    </Touchable>
  );
}

const stylesFor = ({ colours }: Theme) =>
  StyleSheet.create({
    choice: {
      flex: 1,
      gap: spacing.xs,
      padding: spacing.md,
      borderWidth: 2,
      borderRadius: radius.lg,
      borderColor: colours.border,
    },
    kept: { borderColor: colours.accent, backgroundColor: colours.surface },
    top: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.xs },
  });
