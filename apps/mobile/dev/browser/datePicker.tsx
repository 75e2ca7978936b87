import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarProps, DatePicker } from '../../src/device/datePicker';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

function Calendar({ value, mode, earliest, onChange, scheme }: CalendarProps) {
  const { type, pattern } = INPUTS[mode];
  return (
    <input
      aria-label="Calendar"
      type={type}
      defaultValue={format(value, pattern)}
      min={earliest && format(earliest, pattern)}
      onChange={({ target }) => target.value && onChange(parseISO(target.value))}
      style={{ colorScheme: scheme, font: '18px system-ui', padding: 12 }}
    />
  );
}

export const browserDatePicker: DatePicker = { kind: 'inline', Calendar };
