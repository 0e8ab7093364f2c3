import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import { FieldFrame } from './FieldFrame';
import { Wrap } from './Pill';

interface Props<Option, Value> {
  label: string;
  options: readonly Option[];
  labelOf: (option: Option) => string;
  value: Value;
  error?: string;
}

interface GroupProps<Option> extends Props<Option, readonly (Option | undefined)[]> {
  single?: boolean;
  onPress: (option: Option) => void;
}

function ChipGroup<Option extends string>(props: GroupProps<Option>): ReactElement {
  const { label, options, labelOf, value, error, single, onPress } = props;
  return (
    <FieldFrame label={label} error={error}>
      <View role={single ? 'radiogroup' : 'group'} aria-label={label}>
        <Wrap>
          {options.map((option) => (
            <Chip
              key={option}
              role={single ? 'radio' : 'checkbox'}
              label={labelOf(option)}
              selected={value.includes(option)}
              onPress={() => onPress(option)}
            />
          ))}
        </Wrap>
      </View>
    </FieldFrame>
  );
}

export function ChooseOne<Option extends string>({
  value,
  onChange,
  ...rest
}: Props<Option, NoInfer<Option> | undefined> & { onChange: (value: Option) => void }): ReactElement {
  return <ChipGroup {...rest} single value={[value]} onPress={onChange} />;
}

export function ChooseMany<Option extends string>({
  value,
  onChange,
  ...rest
}: Props<Option, readonly Option[]> & { onChange: (value: Option[]) => void }): ReactElement {
  const toggle = (option: Option): void =>
    onChange(value.includes(option) ? value.filter((chosen) => chosen !== option) : [...value, option]);
  return <ChipGroup {...rest} value={value} onPress={toggle} />;
}
