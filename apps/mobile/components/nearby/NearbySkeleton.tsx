import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bone, Skeleton } from '@/components/ui/Skeleton';
import { space } from '@/theme/tokens';
import { CARD_PHOTO_SIZE, useCardStyles } from './NearbyCard';

const NAME_WIDTHS = ['45%', '35%', '55%', '40%', '50%'] as const;

export function NearbySkeleton(): ReactElement {
  const { t } = useTranslation();
  const { card } = useCardStyles();
  return (
    <Skeleton label={t('common.loading')} style={styles.list}>
      {NAME_WIDTHS.map((width) => (
        <View key={width} style={card}>
          <Bone width={CARD_PHOTO_SIZE} height={CARD_PHOTO_SIZE} />
          <View style={styles.lines}>
            <Bone width={width} height={18} />
            <Bone width="65%" />
            <Bone width="85%" height={20} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.xxl },
  lines: { flex: 1, justifyContent: 'center', gap: space.sm },
});
