import { countCharacters, tidyText } from '@buddy/core';
import type { ReactElement, Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { makeStyles, usePalette } from '@/theme/styles';
import { corners, fonts, sizes, space } from '@/theme/tokens';
import { FieldFrame } from './FieldFrame';
import { GROWING_INPUT } from './growing-input';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Text past the limit is flagged rather than cut, so a paste loses nothing. */
  limit?: { max: number };
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, limit, style, ...input }: Props): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const used = countCharacters(tidyText(input.value ?? ''));
  const counter = limit && used > 0 && (
    <Text variant="footnote" tone={used > limit.max ? 'danger' : 'secondary'}>
      {used}/{limit.max}
    </Text>
  );
  return (
    <FieldFrame label={label} hint={hint} error={error} aside={counter}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        // iOS brings a field out from under the keyboard only if the field does not scroll by itself.
        scrollEnabled={false}
        {...input}
        style={[
          styles.input,
          input.multiline && [styles.multiline, GROWING_INPUT.style],
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
    </FieldFrame>
  );
}

interface FormProps<Values extends FieldValues, Output> extends Omit<Props, 'value' | 'error' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...rest}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  input: {
    // A line height would push single-line text off centre on iOS.
    fontSize: fonts.body.fontSize,
    minHeight: sizes.button,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corners.row,
    backgroundColor: colors.card,
    color: colors.text,
    outlineColor: colors.accent,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
