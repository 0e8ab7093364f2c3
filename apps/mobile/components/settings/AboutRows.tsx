import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useServerInfo } from '@/hooks/use-server-info';
import { LinkRow } from './LinkRow';

const TOPICS = [
  { topic: 'pledge', icon: 'paw-outline' },
  { topic: 'data', icon: 'lock-closed-outline' },
  { topic: 'credits', icon: 'map-outline' },
] as const;

export function AboutRows(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const contact = useServerInfo()?.contactEmail;
  return (
    <Section
      title={t('settings.about')}
      footnote={t('settings.version', { version: Constants.expoConfig?.version })}
    >
      <RowGroup>
        {TOPICS.map(({ topic, icon }) => (
          <Row
            key={topic}
            icon={icon}
            label={t(`settings.${topic}.title`)}
            onPress={() => navigate('About', { topic })}
          />
        ))}
        {contact && (
          <LinkRow
            icon="mail-outline"
            label={t('settings.contact')}
            detail={contact}
            url={`mailto:${contact}`}
          />
        )}
      </RowGroup>
    </Section>
  );
}
