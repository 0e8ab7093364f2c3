import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useCramped } from '@/theme/styles';
import { sizes, space } from '@/theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card of rows, with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface Props {
  label: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
}

export function Row(props: Props): ReactElement {
  const { label, detail, value, icon, leading, trailing, destructive, onPress } = props;
  const cramped = useCramped();
  const shownValue = value ? (
    <Text tone="secondary" style={!cramped && styles.value}>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} tone={destructive ? 'danger' : 'accent'} /> : leading}
      <View style={styles.text}>
        <Text tone={destructive ? 'danger' : 'text'}>{label}</Text>
        {detail ? (
          <Text variant="footnote" tone="secondary">
            {detail}
          </Text>
        ) : null}
        {cramped && shownValue}
      </View>
      {!cramped && shownValue}
      {trailing ?? (onPress && !destructive && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '55%', textAlign: 'right' },
  divider: { marginLeft: space.lg },
});
