import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../hooks/useAction';
import { useServices } from '../hooks/useServices';
import { useSheet } from '../hooks/useSheet';
import { useTheme } from '../hooks/useTheme';
import { formatDay, formatMoment, toDay } from '../lib/dates';
import { spacing } from '../theme';
import { Button } from './Button';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

/** Values are as records store them: "2027-03-09" for a date, an ISO time for a date with time. */
type Props = FieldProps & {
  mode?: 'date' | 'datetime';
  value: string | null;
  onChange: (value: string) => void;
  onClear?: () => void;
  earliest?: string;
  placeholder?: string;
};

export function DateField({ mode = 'date', value, onChange, earliest, ...field }: Props) {
  const { datePicker, now } = useServices();
  const { colours, scheme } = useTheme();
  const sheet = useSheet();
  const [draft, setDraft] = useState(now);
  const earliestDate = earliest ? parseISO(earliest) : undefined;

  const inWords = (iso: string) => (mode === 'date' ? formatDay(iso) : formatMoment(iso, now()));
  const choose = (date: Date) =>
    onChange(mode === 'date' ? toDay(date) : startOfMinute(date).toISOString());

  const open = useAction("Couldn't open the calendar", async () => {
    const current = value ? parseISO(value) : now();
    const start = max([current, earliestDate ?? current]);
    if (datePicker.kind === 'dialog') {
      const picked = await datePicker.pick({ value: start, mode, earliest: earliestDate });
      if (picked) choose(picked);
    } else {
      setDraft(start);
      sheet.open();
    }
  });

  function chooseDraft() {
    sheet.close();
    choose(draft);
  }

  return (
    <>
      <PickerField
        icon="calendar-outline"
        placeholder="Choose a date"
        {...field}
        value={value && inWords(value)}
        onPress={open.run}
      />
      {datePicker.kind === 'inline' && (
        <Sheet
          {...sheet.props}
          title={field.label}
          footer={<Button label="Done" onPress={chooseDraft} />}
        >
          <View style={styles.calendar}>
            <datePicker.Calendar
              value={draft}
              mode={mode}
              earliest={earliestDate}
              onChange={setDraft}
              accentColour={colours.accent}
              scheme={scheme}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The system's calendar is as wide as the narrowest phone, so it takes the sheet's margins too.
  calendar: { alignItems: 'center', marginHorizontal: -spacing.lg },
});
