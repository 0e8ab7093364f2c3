import { distinctTags, DOG_LIMITS, tagKey, tagSchema, TEXT_LIMITS } from '@buddy/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/Pill';
import { FormTextField } from '@/components/ui/TextField';
import type { DogControl } from '@/hooks/use-dog-draft';

export function TagsField({ control }: { control: DogControl }): ReactElement {
  const { t } = useTranslation();
  const { value: tags = [], onChange: setTags } = useController({ control, name: 'tags' }).field;
  const {
    value: typed,
    onChange: setTyped,
    onBlur: checkTyped,
  } = useController({ control, name: 'typedTag' }).field;

  const hasRoom = tags.length < DOG_LIMITS.tags;
  const typedTag = tagSchema.safeParse(typed).data;
  const suggestions = Object.values(t('editor.tags.suggestions', { returnObjects: true }));
  const offered = distinctTags([...tags, ...(typedTag ? [typedTag] : []), ...suggestions])
    .slice(tags.length)
    .filter((tag) => !typedTag || tagKey(tag).includes(tagKey(typedTag)));

  function add(tag: string | undefined): void {
    if (!tag || !hasRoom) return checkTyped();
    setTags(distinctTags([...tags, tag]));
    setTyped('');
  }

  return (
    <>
      {tags.length > 0 && (
        <Wrap>
          {tags.map((tag) => (
            <Chip
              key={tag}
              selected
              label={tag}
              aria-label={t('editor.tags.remove', { tag })}
              trailingIcon="close"
              onPress={() => setTags(tags.filter((kept) => kept !== tag))}
            />
          ))}
        </Wrap>
      )}
      <FormTextField
        control={control}
        name="typedTag"
        label={t('editor.tags.label')}
        hint={t('editor.tags.hint', { used: tags.length, limit: DOG_LIMITS.tags })}
        limit={TEXT_LIMITS.tag}
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="done"
        // react-native-web does not know `submitBehavior` yet.
        blurOnSubmit={false}
        onSubmitEditing={() => add(typedTag)}
      />
      {hasRoom && offered.length > 0 && (
        <Wrap>
          {offered.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={t('editor.tags.addNamed', { tag })}
              trailingIcon="add"
              onPress={() => add(tag)}
            />
          ))}
        </Wrap>
      )}
    </>
  );
}
