import { View } from 'react-native';
import { useAfterSheet } from '../hooks/useAfterSheet';
import { Sheet, type SheetProps } from './Sheet';
import { SheetRow, type SheetRowContent } from './SheetRow';

export type SheetAction = SheetRowContent & { onPress: () => void };

type Props = SheetProps & { actions: SheetAction[] };

/** Closes itself, then runs the chosen action. */
export function ActionSheet({ actions, ...sheet }: Props) {
  const { closeThen, onClosed } = useAfterSheet(sheet.onClose);
  return (
    <Sheet {...sheet} onClosed={onClosed}>
      <View>
        {actions.map((action) => (
          <SheetRow key={action.label} {...action} onPress={() => closeThen(action.onPress)} />
        ))}
      </View>
    </Sheet>
  );
}
