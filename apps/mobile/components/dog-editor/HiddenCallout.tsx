import type { OwnDog } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/ui/Callout';
import { ModeratorNote } from './ModeratorNote';

export function HiddenCallout({ dog: { name, hiddenNote } }: { dog: OwnDog }): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout tone="caution" icon="eye-off" text={t('editor.hidden', { name })}>
      <ModeratorNote note={hiddenNote} />
    </Callout>
  );
}
