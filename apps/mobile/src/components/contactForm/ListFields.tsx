import { LIMITS } from '@cardhaul/domain';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { ContactControl } from '../../hooks/contacts/useContactForm';
import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Pill } from '../Pill';
import { CardTextField, type CardReading, type ListName } from './CardTextField';
import { PhoneLabelButton } from './PhoneLabelButton';

type Props = { control: ContactControl; reading?: CardReading };

const LISTS = {
  emails: { kind: 'email', label: 'Email', blank: { value: '' } },
  phones: { kind: 'phone', label: 'Phone', blank: { value: '', label: 'work' } },
  websites: { kind: 'website', label: 'Website', blank: { value: '' } },
} as const;

function useList(control: ContactControl, name: ListName) {
  return { name, ...LISTS[name], ...useFieldArray({ control, name }) };
}

/** A contact's emails, phones and websites: a field each, then the ways to add one more. */
export function ListFields({ control, reading }: Props) {
  const lists = [
    useList(control, 'emails'),
    useList(control, 'phones'),
    useList(control, 'websites'),
  ];
  const withRoom = lists.filter(({ fields }) => fields.length < LIMITS.valuesPerList);
  return (
    <>
      {lists.map(({ name, fields, remove }) =>
        fields.map(({ id }, row) => (
          <ListField
            key={id}
            control={control}
            reading={reading}
            name={name}
            row={row}
            onRemove={() => remove(row)}
          />
        )),
      )}
      <View style={styles.adders}>
        {withRoom.map(({ kind, label, blank, append }) => (
          <Pill
            key={kind}
            icon="add"
            label={label}
            spokenLabel={`Add ${kind}`}
            onPress={() => append(blank)}
          />
        ))}
      </View>
    </>
  );
}

type RowProps = Props & { name: ListName; row: number; onRemove: () => void };

function ListField({ onRemove, ...field }: RowProps) {
  const { control, name, row } = field;
  const { kind, label: noun } = LISTS[name];
  const label = row === 0 ? noun : `${noun} ${row + 1}`;
  return (
    <View>
      {kind === 'phone' && <PhoneLabelButton control={control} row={row} />}
      <CardTextField
        {...field}
        kind={kind}
        label={label}
        hideLabel={kind === 'phone'}
        accessory={
          <IconButton
            icon="remove-circle-outline"
            size={20}
            colour="mutedText"
            label={`Remove ${label.toLowerCase()}`}
            onPress={onRemove}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  adders: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -spacing.xs },
});
