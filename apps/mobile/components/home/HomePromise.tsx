import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, RowGroup } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';
import { HomeSquareArt } from './HomeSquareArt';

const FACTS = [
  { key: 'square', icon: 'grid-outline' },
  { key: 'distance', icon: 'eye-outline' },
  { key: 'once', icon: 'shield-checkmark-outline' },
] as const;

/** What neighbours can and cannot learn, said before any location is asked for. */
export function HomePromise(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.promise}>
      <Text role="heading" variant="title">
        {t('map.home.title')}
      </Text>
      <View aria-hidden>
        <HomeSquareArt />
      </View>
      <RowGroup>
        {FACTS.map(({ key, icon }) => (
          <Row key={key} icon={icon} label={t(`map.home.${key}`)} detail={t(`map.home.${key}Detail`)} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ promise: { gap: space.lg } });
