import { useNavigation } from '@react-navigation/native';
import { ActionSheet } from '../ActionSheet';
import type { SheetProps } from '../Sheet';

export function AddContactSheet(sheet: SheetProps) {
  const navigation = useNavigation();
  return (
    <ActionSheet
      {...sheet}
      title="Add a contact"
      actions={[
        {
          icon: 'scan-outline',
          label: 'Scan a card',
          detail: 'Or a badge. Cardhaul does the typing.',
          onPress: () => navigation.navigate('Tabs', { screen: 'Scan' }),
        },
        {
          icon: 'create-outline',
          label: 'Enter manually',
          detail: 'For someone who has run out of cards.',
          onPress: () => navigation.navigate('EditContact', {}),
        },
      ]}
    />
  );
}
