import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

type DateRequest = { value: Date; mode: 'date' | 'datetime'; earliest?: Date };

export type CalendarProps = DateRequest & {
  onChange: (date: Date) => void;
  accentColour: string;
  scheme: 'light' | 'dark';
};

/** Android picks a date in dialogs of its own. iOS has a calendar, for the app to place. */
export type DatePicker =
  | { kind: 'dialog'; pick: (request: DateRequest) => Promise<Date | null> }
  | { kind: 'inline'; Calendar: ComponentType<CalendarProps> };

function openDialog(mode: 'date' | 'time', value: Date, minimumDate?: Date) {
  return new Promise<Date | null>((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

// No Android dialog holds both a date and a time, so one follows the other.
async function pickInDialogs({ value, mode, earliest }: DateRequest) {
  const day = await openDialog('date', value, earliest);
  return day && mode === 'datetime' ? openDialog('time', day) : day;
}

function Calendar({ value, mode, earliest, onChange, accentColour, scheme }: CalendarProps) {
  return (
    <NativePicker
      display="inline"
      value={value}
      mode={mode}
      minimumDate={earliest}
      accentColor={accentColour}
      themeVariant={scheme}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const phoneDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', pick: pickInDialogs }
    : { kind: 'inline', Calendar };
