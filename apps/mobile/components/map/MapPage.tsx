import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BottomBar } from '@/components/ui/Page';
import { space } from '@/theme/tokens';

/** A screen that a `PinMap` fills. It scrolls only when the map would otherwise be too small to use. */
export function MapPage({ children, footer }: { children: ReactNode; footer: ReactNode }): ReactElement {
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
      <BottomBar>{footer}</BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
});
