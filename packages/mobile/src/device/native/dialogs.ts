// Asks a question in the system's alert box.

import { Alert } from 'react-native';
import type { Dialogs } from '../dialogs';

export const dialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel, destructive }) =>
    new Promise(resolve => {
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
        { cancelable: true, onDismiss: decline }
      );
    }),
};
