import { useState } from 'react';
import { Keyboard } from 'react-native';

/** Whether a sheet is open. Spread `props` on it. */
export function useSheet() {
  const [visible, setVisible] = useState(false);
  const close = () => setVisible(false);

  function open() {
    Keyboard.dismiss();
    setVisible(true);
  }

  return { open, close, props: { visible, onClose: close } };
}
