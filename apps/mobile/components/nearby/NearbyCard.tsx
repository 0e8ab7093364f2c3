import type { NearbyDog } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Pill, Wrap } from '@/components/ui/Pill';
import { StoredPhoto } from '@/components/ui/StoredPhoto';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { cardTags, describeAge, describeCard, describeDistance } from '@/lib/dogs/describe';
import { makeStyles, useCramped } from '@/theme/styles';
import { cardShadow, corners, space } from '@/theme/tokens';

export const CARD_PHOTO_SIZE = 96;

interface Props {
  dog: NearbyDog;
  onOpen: (dogId: string) => void;
}

export function NearbyCard({ dog, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useCardStyles();
  const cramped = useCramped();
  return (
    <Touchable
      aria-label={describeCard(t, dog)}
      testID="nearby-card"
      onPress={() => onOpen(dog.id)}
      style={[styles.card, cramped && styles.stacked]}
    >
      <StoredPhoto photo={dog.photo} style={styles.photo} />
      <View style={[styles.facts, !cramped && styles.beside]}>
        <View style={styles.line}>
          <Text variant="headline" style={styles.name}>
            {dog.name}
          </Text>
          <Text variant="subheadStrong" tone="accent">
            {describeDistance(t, dog.distanceKm, 'distance')}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="subhead" tone="secondary" style={styles.shrink}>
            {t(`dog.size.${dog.size}`)} · {describeAge(t, dog.birthYear)}
          </Text>
          {dog.verified && (
            <View style={styles.badge}>
              <Icon name="shield-checkmark" size={14} tone="success" />
              <Text variant="footnoteStrong" tone="success">
                {t('dog.verified')}
              </Text>
            </View>
          )}
        </View>
        {dog.tags.length > 0 && (
          <View style={styles.tags}>
            <Wrap>
              {cardTags(dog).map((tag, slot) => (
                // Keyed by slot, so that a recycled row keeps its views.
                <Pill key={slot} label={tag} />
              ))}
            </Wrap>
          </View>
        )}
      </View>
    </Touchable>
  );
}

export const useCardStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    gap: space.md,
    marginHorizontal: space.lg,
    marginBottom: space.md,
    padding: space.md,
    borderRadius: corners.card,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  stacked: { flexDirection: 'column' },
  photo: { width: CARD_PHOTO_SIZE, height: CARD_PHOTO_SIZE, borderRadius: corners.row },
  facts: { justifyContent: 'center', gap: 2 },
  beside: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  badge: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  tags: { marginTop: 6 },
}));
