import { PHONE_LABELS } from '@cardhaul/domain';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { ContactControl } from '../../hooks/contacts/useContactForm';
import { useSheet } from '../../hooks/useSheet';
import { PHONE_LABEL_NAMES } from '../../lib/contactDetails';
import { sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { OptionSheet } from '../OptionSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = { control: ContactControl; row: number };

const OPTIONS = PHONE_LABELS.map((value) => ({ value, label: PHONE_LABEL_NAMES[value] }));

/** Stands where a field's label would, so that the number keeps the whole width. */
export function PhoneLabelButton({ control, row }: Props) {
  const sheet = useSheet();
  const { value, onChange } = useController({ control, name: `phones.${row}.label` }).field;
  return (
    <>
      <Touchable aria-label={`Kind of phone: ${value}`} onPress={sheet.open} style={styles.button}>
        <Text variant="label" colour="accent">
          {value === 'fax' ? 'Fax' : `${PHONE_LABEL_NAMES[value]} phone`}
        </Text>
        <Icon name="chevron-down" size={14} colour="accent" />
      </Touchable>
      <OptionSheet
        {...sheet.props}
        title="Kind of phone"
        options={OPTIONS}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    minHeight: sizes.target,
    minWidth: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
});
