import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ChooseOne } from '@/components/ui/Choices';
import { Section } from '@/components/ui/Section';
import { usePreferences } from '@/stores/preferences';

export function DisplayRows(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <Section title={t('settings.display.title')}>
      <Card>
        <ChooseOne
          label={t('settings.display.theme')}
          options={['system', 'light', 'dark'] as const}
          labelOf={(theme) => t(`settings.display.${theme}`)}
          value={preferences.theme}
          onChange={(theme) => usePreferences.setState({ theme })}
        />
        <ChooseOne
          label={t('settings.display.language')}
          options={['system', 'en', 'ja'] as const}
          labelOf={(language) => t(`settings.display.${language}`)}
          value={preferences.language}
          onChange={(language) => usePreferences.setState({ language })}
        />
      </Card>
    </Section>
  );
}
