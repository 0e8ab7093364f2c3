import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';

export function DistanceBand({ km }: { km: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.band}>
      <Text role="heading" variant="footnoteStrong" tone="secondary">
        {t('nearby.band', { km })}
      </Text>
      <Divider style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  line: { flex: 1 },
});
