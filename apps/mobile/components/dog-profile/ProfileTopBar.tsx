import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/components/ui/BackButton';
import { Text } from '@/components/ui/Text';
import { makeStyles } from '@/theme/styles';
import { sizes, space } from '@/theme/tokens';

const BAR_HEIGHT = sizes.target + 2 * space.sm;

interface Props {
  name?: string;
  scrolled: SharedValue<number>;
  photoHeight: number;
  menu?: ReactNode;
}

/** Back and the menu float over the photo, and gain a solid bar as the photo scrolls away. */
export function ProfileTopBar({ name, scrolled, photoHeight, menu }: Props): ReactElement {
  const styles = useStyles();
  const { goBack } = useNavigation();
  const { top } = useSafeAreaInsets();
  const solidAt = photoHeight - top - BAR_HEIGHT;
  const fadeIn = useAnimatedStyle(() => ({
    opacity: interpolate(scrolled.get(), [solidAt - BAR_HEIGHT, solidAt], [0, 1], 'clamp'),
  }));

  return (
    <View style={[styles.bar, { height: top + BAR_HEIGHT, paddingTop: top }]}>
      <Animated.View aria-hidden style={[styles.solid, { paddingTop: top }, fadeIn]}>
        <Text variant="headline" numberOfLines={1} centered>
          {name}
        </Text>
      </Animated.View>
      <BackButton look="overPhoto" onPress={goBack} />
      {menu}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  solid: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: sizes.target + space.xl,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
}));
