import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '@/theme/styles';
import { cardShadow, corners, space } from '@/theme/tokens';

interface Props extends ViewProps {
  /** For rows, which run to the card's edges. */
  flush?: boolean;
}

export function Card({ flush, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, flush ? styles.flush : styles.padded, style]} />;
}

const useStyles = makeStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: corners.card, boxShadow: cardShadow },
  flush: { overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
}));
