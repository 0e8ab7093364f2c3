import { t } from 'i18next';
import { Alert } from 'react-native';
import type { Question } from './question';

/** Asks in the system's own alert, which also shows above a sheet. */
export function confirm(question: Question): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), destructive } = question;
  return new Promise((resolve) => {
    const cancel = (): void => resolve(false);
    Alert.alert(
      title,
      message,
      [
        ...(cancelLabel === null ? [] : [{ text: cancelLabel, style: 'cancel' as const, onPress: cancel }]),
        { text: confirmLabel, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: cancel },
    );
  });
}
