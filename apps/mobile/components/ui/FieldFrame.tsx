import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { space } from '@/theme/tokens';
import { Text } from './Text';

export function FieldProblem({ children }: { children: string }): ReactElement {
  useAnnouncement(children);
  return (
    <Text role="alert" aria-live="polite" variant="footnote" tone="danger">
      {children}
    </Text>
  );
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  /** Shown opposite the label. */
  aside?: ReactNode;
  children: ReactNode;
}

/** A control's label above it, and its error and hint below. */
export function FieldFrame({ label, hint, error, aside, children }: Props): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={styles.heading}>
        <Text variant="subheadStrong" style={styles.label}>
          {label}
        </Text>
        {aside}
      </View>
      {children}
      {error ? <FieldProblem>{error}</FieldProblem> : null}
      {hint ? (
        <Text variant="footnote" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  label: { flex: 1 },
});
