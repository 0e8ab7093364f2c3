import { HeaderHeightContext } from '@react-navigation/elements';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme/styles';
import { space } from '@/theme/tokens';

/** How much of a `BottomBar` is only room for the home bar, which the keyboard may cover. */
export function useHomeBarRoom(): number {
  return Math.max(useSafeAreaInsets().bottom - space.md, 0);
}

/** Fills a screen below its header, and shrinks to stay above the keyboard. */
export function KeyboardFrame({ children }: { children: ReactNode }): ReactElement {
  const offset = (use(HeaderHeightContext) ?? 0) - useHomeBarRoom();
  // Android draws edge to edge and no longer resizes the window, so it needs the padding too.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offset} style={useStyles().frame}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Holds a screen's main action in reach of the thumb, clear of the home bar. */
export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = space.md + useHomeBarRoom();
  return <View style={[useStyles().bar, { paddingBottom }]}>{children}</View>;
}

interface Props {
  children: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** The scrolling body of a screen, with its main action fixed below. */
export function Page({ children, footer, scrollRef }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardFrame>
      <ScrollView
        ref={scrollRef}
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
