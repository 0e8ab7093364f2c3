import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BottomBar } from '@/components/ui/Page';
import { space } from '@/theme/tokens';

/** A screen that a `PinMap` fills. It scrolls only when the map would otherwise be too small to use. */
export function MapPage({ children, footer }: { children: ReactNode; footer: ReactNode }): ReactElement {
  const navigation = useNavigation();
  // From iOS 26 a swipe anywhere goes back, which would take drags to the right away from the map.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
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
