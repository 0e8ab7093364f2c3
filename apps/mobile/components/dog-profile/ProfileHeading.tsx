import type { DogProfile, NearbyDog } from '@buddy/core';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { confirm } from '@/lib/confirm';
import { describeAge, describeDistance } from '@/lib/dogs/describe';
import { dateLocale } from '@/lib/i18n/dates';
import { useCramped } from '@/theme/styles';
import { sizes, space } from '@/theme/tokens';

function VerifiedBadge({ name, verifiedAt }: { name: string; verifiedAt?: string | null }): ReactElement {
  const { t, i18n } = useTranslation();
  const explain = (): void => {
    const date = verifiedAt && format(verifiedAt, 'PPP', { locale: dateLocale(i18n.language) });
    void confirm({
      title: t('dog.verifiedTitle'),
      message: date ? t('dog.verifiedBody', { name, date }) : t('dog.verifiedBodyUndated', { name }),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  };
  return (
    <Touchable aria-label={t('dog.verifiedHint')} onPress={explain} style={styles.badge}>
      <Pill large tone="success" icon="shield-checkmark" label={t('dog.verified')} />
    </Touchable>
  );
}

/** Starts from the Nearby card, and gains the rest of its line when the profile arrives. */
export function ProfileHeading({ dog }: { dog: DogProfile | NearbyDog }): ReactElement {
  const { t } = useTranslation();
  const cramped = useCramped();
  const profile = 'sex' in dog ? dog : undefined;
  const facts = [
    t(`dog.size.${dog.size}`),
    describeAge(t, dog.birthYear),
    profile && t(`dog.sex.${profile.sex}`),
    profile && t(profile.neutered ? 'dog.neutered' : 'dog.intact'),
  ];
  const km = profile?.standing.state === 'own' ? null : dog.distanceKm;

  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <Text role="heading" variant={cramped ? 'title' : 'largeTitle'} style={styles.name}>
          {dog.name}
        </Text>
        {dog.verified && <VerifiedBadge name={dog.name} verifiedAt={profile?.verifiedAt} />}
      </View>
      {km !== null && <Text variant="headline">{describeDistance(t, km, 'distanceAway')}</Text>}
      <Text variant="subhead" tone="secondary">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  name: { flexGrow: 1, flexShrink: 1 },
  badge: { minHeight: sizes.target, justifyContent: 'center' },
});
