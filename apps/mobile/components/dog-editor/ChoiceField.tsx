import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ChooseOne } from '@/components/ui/Choices';
import type { DogControl } from '@/hooks/use-dog-draft';
import { Reveal } from './Reveal';

interface Props<Option> {
  control: DogControl;
  name: 'size' | 'sex' | 'walkPace' | 'walkLength';
  label: string;
  options: readonly Option[];
  labelOf: (option: Option) => string;
}

export function ChoiceField<Option extends string>({
  control,
  name,
  ...choices
}: Props<Option>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const chosen = choices.options.find((option) => option === value);
  return (
    <Reveal handle={ref}>
      <ChooseOne {...choices} value={chosen} onChange={onChange} error={error?.message} />
    </Reveal>
  );
}
