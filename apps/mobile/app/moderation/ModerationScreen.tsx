import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleView } from '@/components/moderation/ConsoleView';
import { useScreenTitle } from '@/hooks/use-screen-title';

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  useScreenTitle(t('moderation.title'));
  return <ConsoleView />;
}
