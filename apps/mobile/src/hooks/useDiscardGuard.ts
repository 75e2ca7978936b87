import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { Question } from '../device/dialogs';
import { useServices } from './useServices';

export const DISCARD_QUESTION: Question = {
  title: 'Discard your changes?',
  message: "They haven't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/**
 * Asks before the back button or swipe drops typed work. After saving, call the returned function
 * so that leaving goes unasked.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (mayLeave.current) leave();
    else void dialogs.confirm(DISCARD_QUESTION).then((confirmed) => confirmed && leave());
  });

  return () => {
    mayLeave.current = true;
  };
}
