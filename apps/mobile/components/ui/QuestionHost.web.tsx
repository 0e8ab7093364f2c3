import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { openQuestion } from '@/lib/confirm/open-question';
import { makeStyles } from '@/theme/styles';
import { corners, space } from '@/theme/tokens';
import { Button } from './Button';
import { Text } from './Text';

export function QuestionHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const question = useStore(openQuestion);
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), destructive, answer } = question;
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={() => answer(false)}>
      <View style={styles.backdrop}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text role="heading" variant="headline" centered>
            {title}
          </Text>
          {message ? (
            <Text variant="subhead" tone="secondary" centered>
              {message}
            </Text>
          ) : null}
          <View style={styles.actions}>
            <Button
              kind={destructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
            {cancelLabel !== null && (
              <Button kind="plain" label={cancelLabel} onPress={() => answer(false)} />
            )}
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: corners.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.sm, padding: space.lg, paddingTop: space.xl },
  actions: { gap: space.xs, marginTop: space.sm },
}));
