import { LIMITS } from '@cardhaul/domain';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ContactControl } from '../../hooks/useContactForm';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { CardTextField, type CardReading, type ListName } from './CardTextField';
import { PhoneLabelButton } from './PhoneLabelButton';

type Props = { control: ContactControl; name: ListName; reading?: CardReading };

const LISTS = {
  emails: { kind: 'email', label: 'Email', blank: { value: '' } },
  phones: { kind: 'phone', label: 'Phone', blank: { value: '', label: 'work' } },
  websites: { kind: 'website', label: 'Website', blank: { value: '' } },
} as const;

/** A contact's emails, phones or websites: a field each, and the way to add one more. */
export function ListFields({ control, name, reading }: Props) {
  const { fields, append, remove } = useFieldArray({ control, name });
  const { kind, label, blank } = LISTS[name];
  const labelOf = (row: number) => (row === 0 ? label : `${label} ${row + 1}`);
  return (
    <View style={styles.list}>
      {fields.map(({ id }, row) => (
        <View key={id}>
          {kind === 'phone' && <PhoneLabelButton control={control} row={row} />}
          <CardTextField
            control={control}
            reading={reading}
            name={name}
            row={row}
            kind={kind}
            label={labelOf(row)}
            hideLabel={kind === 'phone' || row > 0}
            accessory={
              <IconButton
                icon="remove-circle-outline"
                size={20}
                colour="mutedText"
                label={`Remove ${labelOf(row).toLowerCase()}`}
                onPress={() => remove(row)}
              />
            }
          />
        </View>
      ))}
      {fields.length < LIMITS.valuesPerList && (
        <Button
          variant="plain"
          icon="add"
          label={`Add ${kind}`}
          onPress={() => append(blank)}
          style={styles.add}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  add: { alignSelf: 'flex-start', paddingLeft: 0, marginVertical: -spacing.sm },
});
