import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme/styles';
import { corners, sizes, space } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { BottomBar, useHomeBarRoom } from './Page';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. iOS cannot present one while another is closing. */
export function Sheet({ title, onClose, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const homeBarRoom = useHomeBarRoom();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-homeBarRoom}
        style={[styles.backdrop, { paddingTop: top + space.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View onAccessibilityEscape={onClose} style={styles.sheet}>
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: space.lg + (footer ? 0 : bottom) }]}
          >
            {children}
          </ScrollView>
          {footer ? <BottomBar>{footer}</BottomBar> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    width: '100%',
    maxWidth: sizes.column,
    flexShrink: 1,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1, paddingVertical: space.sm },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.xs },
}));
