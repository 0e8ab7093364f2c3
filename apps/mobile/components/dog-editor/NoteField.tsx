import { TEXT_LIMITS } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/ui/TextField';
import type { DogControl } from '@/hooks/use-dog-draft';

interface Props {
  control: DogControl;
  name: 'personalityNote' | 'walkPreference' | 'cautions' | 'firstMeetMemo';
  label: string;
}

/** A few optional sentences, with an example of what to write. */
export function NoteField({ control, name, label }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name={name}
      label={label}
      limit={TEXT_LIMITS[name]}
      placeholder={t(`editor.${name}Example`)}
      multiline
    />
  );
}
