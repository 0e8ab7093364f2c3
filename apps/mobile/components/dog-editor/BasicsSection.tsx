import { birthYearRange, DOG_SEXES, DOG_SIZES, TEXT_LIMITS } from '@buddy/core';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { FormTextField } from '@/components/ui/TextField';
import type { DogControl } from '@/hooks/use-dog-draft';
import { ChoiceField } from './ChoiceField';

const EXAMPLE_AGE = 4;

export function BasicsSection({ control }: { control: DogControl }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('editor.basics')}>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('editor.name')}
          limit={TEXT_LIMITS.dogName}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="birthYear"
          label={t('editor.birthYear')}
          hint={t('editor.birthYearHint', { example: birthYearRange().max - EXAMPLE_AGE })}
          inputMode="numeric"
          autoComplete="off"
          returnKeyType="done"
        />
        <ChoiceField
          control={control}
          name="size"
          label={t('dog.field.size')}
          options={DOG_SIZES}
          labelOf={(size) => t(`dog.size.${size}`)}
        />
        <ChoiceField
          control={control}
          name="sex"
          label={t('dog.field.sex')}
          options={DOG_SEXES}
          labelOf={(sex) => t(`dog.sex.${sex}`)}
        />
      </Card>
      <Card flush>
        <Controller
          control={control}
          name="neutered"
          render={({ field }) => (
            <SwitchRow label={t('dog.neutered')} value={field.value} onChange={field.onChange} />
          )}
        />
      </Card>
    </Section>
  );
}
