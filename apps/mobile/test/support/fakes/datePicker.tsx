import { Platform, View } from 'react-native';

/** Takes each platform's own form. `pickDate` in gestures.ts works either. */
export function fakeDatePicker() {
  if (Platform.OS === 'ios') {
    return { kind: 'inline', Calendar: (props) => <View testID="calendar" {...props} /> };
  }
  const picker = { kind: 'dialog', answer: null, pick: async () => picker.answer };
  return picker;
}
