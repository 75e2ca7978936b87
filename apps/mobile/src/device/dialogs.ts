import { Alert } from 'react-native';

export type Question = {
  title: string;
  message?: string;
  /** Names the action, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

/** The system's own dialogs. */
export type Dialogs = {
  confirm: (question: Question) => Promise<boolean>;
  alert: (title: string, message?: string) => void;
};

export const phoneDialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel = 'Cancel', destructive }) =>
    new Promise((resolve) => {
      const decline = () => resolve(false);
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: decline },
          {
            text: confirmLabel,
            style: destructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: decline },
      );
    }),
  alert: (title, message) => Alert.alert(title, message),
};
