import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Bone, Skeleton } from '@/components/ui/Skeleton';
import { describeError } from '@/lib/i18n/describe-error';

interface Props {
  query: { error: Error | null; isFetching: boolean; refetch: () => unknown };
}

/** Says outright that cautions are not known yet: a bare page would read as a dog that has none. */
export function ProfilePending({ query }: Props): ReactElement {
  const { t } = useTranslation();
  if (query.error) {
    return (
      <>
        <Callout
          tone="caution"
          title={t('dog.profileMissing')}
          text={`${t('dog.profileMissingBody')}\n${describeError(query.error)}`}
        />
        <Button kind="secondary" label={t('common.retry')} busy={query.isFetching} onPress={query.refetch} />
      </>
    );
  }
  return (
    <Section title={t('dog.profileLoading')}>
      <Skeleton label={t('common.loading')}>
        <Card>
          <Bone width="40%" height={24} />
          <Bone width="95%" />
          <Bone width="85%" />
          <Bone width="60%" />
        </Card>
      </Skeleton>
    </Section>
  );
}
