import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="section" tone="secondary" style={styles.inset}>
      {children}
    </Text>
  );
}

interface Props {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A small label over a `Card` or `RowGroup`, with an optional footnote below. */
export function Section({ title, footnote, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      {children}
      {footnote ? (
        <Text variant="footnote" tone="secondary" style={styles.inset}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  inset: { paddingHorizontal: space.lg },
});
