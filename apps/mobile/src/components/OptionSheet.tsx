import { View } from 'react-native';
import { useAfterSheet } from '../hooks/useAfterSheet';
import type { SheetAction } from './ActionSheet';
import { Sheet, type SheetProps } from './Sheet';
import { SheetRow, type SheetRowContent } from './SheetRow';

export type Option<Value> = SheetRowContent & { value: Value };

type Props<Value> = SheetProps & {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: Value) => void;
  /** A last row that is no choice, such as "Add event". */
  action?: SheetAction;
};

/** Offers one choice among a few. Closes itself, then reports it. */
export function OptionSheet<Value extends string | null>({
  options,
  value,
  onChange,
  action,
  ...sheet
}: Props<Value>) {
  const { closeThen, onClosed } = useAfterSheet(sheet.onClose);
  return (
    <Sheet {...sheet} onClosed={onClosed}>
      <View role="radiogroup">
        {options.map(({ value: offered, ...row }) => (
          <SheetRow
            key={String(offered)}
            {...row}
            role="radio"
            checked={offered === value}
            onPress={() => closeThen(() => onChange(offered))}
          />
        ))}
        {action && <SheetRow {...action} onPress={() => closeThen(action.onPress)} />}
      </View>
    </Sheet>
  );
}
