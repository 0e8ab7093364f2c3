import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ThreadLine } from '@/lib/chat/thread';
import { clockTime, dayName } from '@/lib/chat/times';
import { makeStyles } from '@/theme/styles';
import { corners, space } from '@/theme/tokens';
import { UnsentState } from './UnsentState';

interface Props {
  line: ThreadLine;
  /** Who is on the other side, for screen readers. */
  name: string;
  now: number;
}

export function Bubble({ line, name, now }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { body, at, mine, read, unsent, startsDay, endsRun } = line;
  const delivered = mine && !unsent;
  const state = delivered ? [t(read ? 'chat.state.read' : 'chat.state.sent')] : [];
  return (
    <View style={[styles.line, mine && styles.lineOfMine, endsRun && styles.spaced]}>
      {startsDay && (
        <Text variant="footnoteStrong" tone="secondary" centered style={styles.day}>
          {dayName(at, now, i18n)}
        </Text>
      )}
      <View
        accessible
        role="group"
        aria-label={mine ? t('chat.list.you', { body }) : t('chat.says', { name, body })}
        style={[
          styles.bubble,
          delivered && styles.delivered,
          unsent && styles.unsent,
          unsent?.failure && styles.failed,
        ]}
      >
        <Text selectable tone={delivered ? 'onAccent' : 'text'}>
          {body}
        </Text>
      </View>
      {unsent && <UnsentState message={unsent} />}
      {!unsent && endsRun && (
        <Text variant="footnote" tone="secondary">
          {[clockTime(at, i18n), ...state].join(' · ')}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { alignItems: 'flex-start', gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.xs },
  lineOfMine: { alignItems: 'flex-end' },
  spaced: { paddingBottom: space.md },
  day: { alignSelf: 'stretch', paddingVertical: space.sm },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.card,
    backgroundColor: colors.card,
  },
  delivered: { backgroundColor: colors.accent },
  unsent: {
    backgroundColor: colors.accentSoft,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
  },
  failed: { backgroundColor: colors.dangerSoft, outlineColor: colors.danger },
}));
