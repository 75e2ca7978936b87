import { useRef } from 'react';

/**
 * Closes a sheet and does something once it has gone, so that it may open a dialog, a picker or
 * another sheet. Give `onClosed` to the sheet.
 */
export function useAfterSheet(close: () => void) {
  const waiting = useRef<(() => void) | null>(null);

  const closeThen = (next: () => void) => {
    waiting.current = next;
    close();
  };

  const onClosed = () => {
    const next = waiting.current;
    waiting.current = null;
    next?.();
  };

  return { closeThen, onClosed };
}
