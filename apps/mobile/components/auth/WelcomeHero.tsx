import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import icon from '@/assets/splash.png';
import { Text } from '@/components/ui/Text';
import { useCramped } from '@/theme/styles';
import { space } from '@/theme/tokens';

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.hero}>
      <Image source={icon} accessibilityLabel="" style={styles.icon} />
      <Text role="heading" variant={useCramped() ? 'title' : 'largeTitle'} centered>
        {t('common.appName')}
      </Text>
      <Text tone="secondary" centered>
        {t('auth.tagline')}
        {'\n'}
        {t('auth.privacy')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.sm },
  icon: { width: 96, height: 96, marginBottom: space.sm },
});
