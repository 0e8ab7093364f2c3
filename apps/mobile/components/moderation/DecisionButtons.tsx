import type { ModerationAction } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { Decision } from '@/hooks/use-moderation';
import { space } from '@/theme/tokens';

export function isPenalty(action: ModerationAction): boolean {
  return action === 'hide' || action === 'suspend' || action === 'reject';
}

interface Props {
  decisions: Decision[];
  onPick: (decision: Decision) => void;
}

export function DecisionButtons({ decisions, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (decisions.length === 0) return null;
  return (
    <View style={styles.row}>
      {decisions.map((decision) => (
        <Button
          key={decision.action}
          compact
          kind={isPenalty(decision.action) ? 'destructive' : 'secondary'}
          label={t(`moderation.${decision.action}.label`)}
          onPress={() => onPick(decision)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
