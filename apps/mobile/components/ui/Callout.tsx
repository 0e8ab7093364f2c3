import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { describeError } from '@/lib/i18n/describe-error';
import { usePalette } from '@/theme/styles';
import { corners, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { SOFT_FILLS, type SoftTone } from './Pill';
import { Text } from './Text';

const ICONS: Record<SoftTone, IconName> = {
  secondary: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  caution: 'warning',
  danger: 'alert-circle',
};

interface Props {
  text: string;
  title?: string;
  tone?: SoftTone;
  icon?: IconName;
  children?: ReactNode;
}

/** A tinted note: a caution, an explanation or a failure. */
export function Callout({ text, title, tone = 'accent', icon, children }: Props): ReactElement {
  const backgroundColor = usePalette()[SOFT_FILLS[tone]];
  const announced = tone === 'danger' && ({ role: 'alert', 'aria-live': 'polite' } as const);
  useAnnouncement(announced ? text : undefined);
  return (
    <View {...announced} style={[styles.callout, { backgroundColor }]}>
      <Icon name={icon ?? ICONS[tone]} tone={tone} />
      <View style={styles.text}>
        {title ? (
          <Text role="heading" variant="headline" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'body' : 'subhead'}>{text}</Text>
        {children}
      </View>
    </View>
  );
}

/** Says why a call failed, and draws nothing while `error` is null. */
export function FailureCallout({ error }: { error: unknown }): ReactElement | null {
  return error ? <Callout tone="danger" text={describeError(error)} /> : null;
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: corners.card },
  text: { flex: 1, gap: space.xs },
});
