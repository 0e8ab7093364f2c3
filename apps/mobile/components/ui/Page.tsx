import { HeaderHeightContext } from '@react-navigation/elements';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme/styles';
import { space } from '@/theme/tokens';

/** Fills a screen below its header, and shrinks to stay above the keyboard. */
export function KeyboardFrame({ children }: { children: ReactNode }): ReactElement {
  const headerHeight = use(HeaderHeightContext) ?? 0;
  // Android draws edge to edge and no longer resizes the window, so it needs the padding too.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={useStyles().frame}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Holds a screen's main action in reach of the thumb, clear of the home bar. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <View style={[useStyles().bar, { paddingBottom: Math.max(bottom, space.md) }]}>{children}</View>;
}

interface Props {
  children: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  scrollEnabled?: boolean;
}

/** The scrolling body of a screen, with its main action fixed below. */
export function Page({ children, footer, scrollRef, scrollEnabled }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardFrame>
      <ScrollView
        ref={scrollRef}
        scrollEnabled={scrollEnabled}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[useStyles().content, { paddingBottom: space.xl + (footer ? 0 : bottom) }]}
      >
        {children}
      </ScrollView>
      {footer ? <BottomBar>{footer}</BottomBar> : null}
    </KeyboardFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1 },
  content: { flexGrow: 1, gap: space.xl, padding: space.lg },
  bar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
    backgroundColor: colors.card,
  },
}));
