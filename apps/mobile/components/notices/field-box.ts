import { makeStyles } from '@/theme/styles';
import { corners, sizes } from '@/theme/tokens';

/** Makes a picker look like the text fields around it. */
export const useFieldBox = makeStyles((colors) => ({
  box: {
    minHeight: sizes.button,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corners.row,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
}));
