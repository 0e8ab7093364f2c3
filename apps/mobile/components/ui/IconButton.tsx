import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/theme/styles';
import { corners, overPhoto, sizes } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: 'plain' | 'card' | 'filled' | 'overPhoto';
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, look = 'plain', disabled }: Props): ReactElement {
  const colors = usePalette();
  const [backgroundColor, color] = {
    plain: [undefined, colors.accent],
    card: [colors.card, colors.accent],
    filled: [colors.accent, colors.onAccent],
    overPhoto: [overPhoto.scrim, overPhoto.text],
  }[look];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
  },
  disabled: { opacity: 0.35 },
});
