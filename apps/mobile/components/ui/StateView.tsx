import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { isOutage } from '@/lib/api/api-error';
import { describeError } from '@/lib/i18n/describe-error';
import { makeStyles } from '@/theme/styles';
import { corners, space } from '@/theme/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills the place of content that is empty or gone. */
export function StateView({ icon, title, body, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} tone="accent" />
      </View>
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      {body ? (
        <Text variant="subhead" tone="secondary" centered>
          {body}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} style={useStyles().state} />;
}

interface PendingProps {
  query: { error: Error | null; isFetching: boolean; refetch: () => unknown };
}

/** Stands in for a query that has no data yet: a spinner, or its failure with Retry. */
export function PendingView({ query }: PendingProps): ReactElement {
  const { t } = useTranslation();
  if (!query.error) return <Spinner />;
  return (
    <StateView
      icon={isOutage(query.error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      body={describeError(query.error)}
    >
      <Button label={t('common.retry')} busy={query.isFetching} onPress={query.refetch} />
    </StateView>
  );
}

const useStyles = makeStyles((colors) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  disc: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: corners.pill,
    backgroundColor: colors.accentSoft,
  },
  actions: { minWidth: 200, maxWidth: '100%', gap: space.sm, marginTop: space.lg },
}));
