import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';

export function ModeratorNote({ note }: { note: string }): ReactElement | null {
  const { t } = useTranslation();
  return note ? <Text variant="subhead">{t('editor.moderatorNote', { note })}</Text> : null;
}
