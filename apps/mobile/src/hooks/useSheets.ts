import { useState } from 'react';
import { Keyboard } from 'react-native';

/** Which one of a component's sheets is open. Spread `propsOf(name)` on each. */
export function useSheets<Name extends string>() {
  const [opened, setOpened] = useState<Name | null>(null);
  return {
    open: (name: Name) => {
      Keyboard.dismiss();
      setOpened(name);
    },
    propsOf: (name: Name) => ({ visible: opened === name, onClose: () => setOpened(null) }),
  };
}
