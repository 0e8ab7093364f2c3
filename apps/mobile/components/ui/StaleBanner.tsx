import { formatDistance } from 'date-fns/formatDistance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useNow } from '@/hooks/use-now';
import { useOnline } from '@/hooks/use-online';
import { isOutage } from '@/lib/api/api-error';
import { dateLocale } from '@/lib/i18n/dates';
import { makeStyles } from '@/theme/styles';
import { corners, space } from '@/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  query: { data: unknown; error: Error | null; dataUpdatedAt: number; refetch: () => unknown };
  style?: StyleProp<ViewStyle>;
}

/** Says how old the data on screen is, while the device is offline or the last read of it has failed. */
export function StaleBanner({ query, style }: Props): ReactElement | null {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const now = useNow(30_000);
  if (query.data === undefined || (online && !query.error)) return null;

  const failure = t(isOutage(query.error) ? 'common.serverDown' : 'common.refreshFailed');
  const ago = formatDistance(query.dataUpdatedAt, Math.max(now, query.dataUpdatedAt), {
    addSuffix: true,
    locale: dateLocale(i18n.language),
  });
  return (
    <View role="status" aria-live="polite" style={[styles.banner, style]}>
      <Icon name="cloud-offline-outline" tone="caution" />
      <Text variant="footnote" style={styles.text}>
        {t('common.savedAgo', { problem: online ? failure : t('common.offline'), ago })}
      </Text>
      {online && <Button compact kind="plain" label={t('common.retry')} onPress={query.refetch} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: corners.row,
    backgroundColor: colors.cautionSoft,
  },
  text: { flex: 1, paddingVertical: space.md },
}));
