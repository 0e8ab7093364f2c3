import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { hideToast, useToast } from '@/stores/toast';
import { corners } from '@/theme/tokens';

export function ToastHost(): ReactElement | null {
  const { toast } = useToast();
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.text}
      visible
      duration={4000}
      action={toast.action}
      onDismiss={hideToast}
      wrapperStyle={styles.aboveBars}
      style={styles.toast}
    >
      {toast.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({ aboveBars: { bottom: 76 }, toast: { borderRadius: corners.row } });
