import type { ReactElement } from 'react';
import { tick } from '@/lib/device/haptics';
import { makeStyles } from '@/theme/styles';
import { corners, sizes, space } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'button';
  selected?: boolean;
  trailingIcon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({ label, onPress, role = 'button', selected = false, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={rest['aria-label'] ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={rest.disabled}
      onPress={() => {
        tick();
        onPress();
      }}
      style={[styles.chip, selected && styles.selected, rest.disabled && styles.disabled]}
    >
      <Text variant="subhead" tone={tone} style={styles.label}>
        {label}
      </Text>
      {rest.trailingIcon && <Icon name={rest.trailingIcon} size={16} tone={tone} />}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corners.sheet,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
}));
