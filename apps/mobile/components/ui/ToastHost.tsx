import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from '@/hooks/use-announcement';
import { hideToast, useToast } from '@/stores/toast';
import { corners } from '@/theme/tokens';

/** Stays mounted, since it has to hear the keyboard open to keep a toast above it. */
export function ToastHost(): ReactElement {
  const { toast } = useToast();
  useAnnouncement(toast?.text);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <View style={styles.room}>
        {toast && (
          <Snackbar
            key={toast.text}
            visible
            duration={toast.action ? 8000 : 4000}
            action={toast.action}
            onDismiss={hideToast}
            wrapperStyle={styles.aboveBars}
            style={styles.toast}
          >
            {toast.text}
          </Snackbar>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  room: { flex: 1, pointerEvents: 'box-none' },
  aboveBars: { bottom: 76 },
  toast: { borderRadius: corners.row },
});
