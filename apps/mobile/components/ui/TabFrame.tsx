import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCramped } from '@/theme/styles';
import { sizes, space } from '@/theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  /** `IconButton`s, shown opposite the title. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A tab's screen: its large title, over content that scrolls. */
export function TabFrame({ title, actions, children }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const cramped = useCramped();
  return (
    <View style={[styles.frame, { paddingTop: top + space.md }]}>
      <View style={styles.header}>
        <Text role="heading" variant={cramped ? 'title' : 'largeTitle'} style={styles.frame}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.xs,
    paddingHorizontal: space.lg,
  },
});
