import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/use-account';
import { dateLocale } from '@/lib/i18n/dates';

export function PledgeText(): ReactElement {
  const { t, i18n } = useTranslation();
  const date = format(useAccount().pledgeAcceptedAt, 'PPP', { locale: dateLocale(i18n.language) });
  return (
    <Section footnote={t('settings.pledge.accepted', { date })}>
      <Card>
        <Text variant="headline">{t('auth.pledge')}</Text>
        <Text tone="secondary">{t('settings.pledge.why')}</Text>
      </Card>
    </Section>
  );
}
