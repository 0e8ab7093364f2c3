import { DOG_LIMITS, dogsApi } from '@buddy/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { PendingView } from '@/components/ui/StateView';
import { useMyDogs } from '@/hooks/use-my-dogs';
import { useRefreshOnFocus } from '@/hooks/use-refresh-on-focus';
import { MyDogRow } from './MyDogRow';

export function MyDogsSection(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = useMyDogs();
  useRefreshOnFocus(dogsApi.mine);

  const dogs = query.data;
  const isFull = (dogs?.length ?? 0) >= DOG_LIMITS.perOwner;
  return (
    <Section
      title={t('editor.myDogs.title')}
      footnote={isFull ? t('editor.myDogs.full', { limit: DOG_LIMITS.perOwner }) : undefined}
    >
      {dogs ? (
        <RowGroup>
          {dogs.map((dog) => (
            <MyDogRow key={dog.id} dog={dog} />
          ))}
          {!isFull && (
            <Row
              icon="add-circle"
              label={t('editor.addTitle')}
              detail={dogs.length === 0 ? t('editor.myDogs.empty') : undefined}
              onPress={() => navigate('DogEditor')}
            />
          )}
        </RowGroup>
      ) : (
        <Card>
          <PendingView query={query} />
        </Card>
      )}
    </Section>
  );
}
