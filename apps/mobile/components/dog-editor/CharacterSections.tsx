import { PERSONALITIES, WALK_LENGTHS, WALK_PACES } from '@buddy/core';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ChooseMany } from '@/components/ui/Choices';
import { Section } from '@/components/ui/Section';
import type { DogControl } from '@/hooks/use-dog-draft';
import { ChoiceField } from './ChoiceField';
import { NoteField } from './NoteField';
import { TagsField } from './TagsField';

/** What neighbours read to decide whether to say hello. */
export function CharacterSections({ control }: { control: DogControl }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('dog.field.personality')}>
        <Card>
          <Controller
            control={control}
            name="personality"
            render={({ field }) => (
              <ChooseMany
                label={t('editor.traits')}
                options={PERSONALITIES}
                labelOf={(trait) => t(`dog.personality.${trait}`)}
                value={field.value ?? []}
                onChange={field.onChange}
              />
            )}
          />
          <NoteField control={control} name="personalityNote" label={t('editor.personalityNote')} />
        </Card>
      </Section>
      <Section title={t('dog.field.walkStyle')}>
        <Card>
          <ChoiceField
            control={control}
            name="walkPace"
            label={t('dog.field.pace')}
            options={WALK_PACES}
            labelOf={(pace) => t(`dog.pace.${pace}`)}
          />
          <ChoiceField
            control={control}
            name="walkLength"
            label={t('dog.field.length')}
            options={WALK_LENGTHS}
            labelOf={(length) => t(`dog.length.${length}`)}
          />
          <NoteField control={control} name="walkPreference" label={t('editor.walkPreference')} />
        </Card>
      </Section>
      <Section title={t('dog.field.tags')}>
        <Card>
          <TagsField control={control} />
        </Card>
      </Section>
      <Section title={t('editor.meeting')}>
        <Card>
          <NoteField control={control} name="cautions" label={t('dog.field.cautions')} />
          <NoteField control={control} name="firstMeetMemo" label={t('dog.field.firstMeetMemo')} />
        </Card>
      </Section>
    </>
  );
}
