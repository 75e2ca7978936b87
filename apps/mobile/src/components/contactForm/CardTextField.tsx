import type { ReadFieldName, Reading } from '@cardhaul/domain';
import { useController } from 'react-hook-form';
import type { ContactControl } from '../../hooks/contacts/useContactForm';
import { useSheet } from '../../hooks/useSheet';
import { linesFor, showsDoubtfulValue } from '../../lib/scanFields';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from '../TextField';
import { CardLinesSheet } from './CardLinesSheet';

export type ListName = 'emails' | 'phones' | 'websites';
export type CardReading = Pick<Reading, 'fields' | 'lines'>;

type Props = Omit<TextFieldProps, 'value' | 'ref'> & {
  control: ContactControl;
  reading?: CardReading;
} & ({ name: Exclude<ReadFieldName, ListName>; row?: undefined } | { name: ListName; row: number });

/** What goes between two lines, for the fields that cards print over several. */
const JOINERS: Partial<Record<ReadFieldName, string>> = {
  job_title: ' ',
  company: ' ',
  address: ', ',
};

/** A field that a card can fill: amber while its value is doubtful, with the card's lines to hand. */
export function CardTextField({ control, reading, name, row, accessory, ...input }: Props) {
  const sheet = useSheet();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name: row === undefined ? name : (`${name}.${row}.value` as const),
  });
  const text = value ?? '';
  const lines = linesFor(name, reading?.lines ?? []);
  const joiner = JOINERS[name];

  function fillWith(chosen: string) {
    onChange(chosen);
    sheet.close();
  }

  const linesButton = (
    <IconButton
      icon="list-outline"
      size={20}
      label={`${input.label}: choose from the card`}
      onPress={sheet.open}
    />
  );

  return (
    <>
      {' '}
      <TextField
        wraps={name !== 'phones'}
        {...input}
        ref={ref}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        warning={
          reading && showsDoubtfulValue(reading.fields, name, text) ? 'Check this' : undefined
        }
        accessory={
          lines.length > 0 ? (
            <>
              {linesButton}
              {accessory}
            </>
          ) : (
            accessory
          )
        }
      />
      {lines.length > 0 && (
        <CardLinesSheet
          {...sheet.props}
          title={input.label}
          lines={lines}
          onUse={fillWith}
          onAppend={text && joiner ? (line) => fillWith(text + joiner + line) : undefined}
        />
      )}
    </>
  );
}
