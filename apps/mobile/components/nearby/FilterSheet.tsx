import {
  distinctTags,
  DOG_LIMITS,
  DOG_SIZES,
  tagKey,
  WALK_LENGTHS,
  WALK_PACES,
  type NearbyFilters,
} from '@buddy/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ChooseMany } from '@/components/ui/Choices';
import { Sheet } from '@/components/ui/Sheet';
import { useNearbySummary } from '@/hooks/use-nearby';
import { cappedCount } from '@/lib/dogs/describe';
import { applyFilters, countFilters, NO_FILTERS } from '@/stores/filters';

interface Props {
  applied: NearbyFilters;
  onClose: () => void;
}

export function FilterSheet({ applied, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(applied);
  const [tooManyTags, setTooManyTags] = useState(false);
  const count = useNearbySummary(draft)?.count;
  // From the unfiltered list, so that the chips stay put under the thumb.
  const inUse = useNearbySummary(NO_FILTERS)?.tags ?? [];
  const tagCounts = new Map(inUse.map(({ tag, count: dogs }) => [tagKey(tag), dogs]));
  const tags = distinctTags([...applied.tag, ...inUse.map(({ tag }) => tag)]);

  // Sorted, so that the same choices made in another order find the same cached list.
  const choose = (kind: keyof NearbyFilters, values: string[]): void =>
    setDraft({ ...draft, [kind]: [...values].sort() });
  const chooseTags = (values: string[]): void => {
    setTooManyTags(values.length > DOG_LIMITS.tags);
    if (values.length <= DOG_LIMITS.tags) choose('tag', values);
  };
  const apply = (): void => {
    applyFilters(draft);
    onClose();
  };

  const footer = (
    <>
      <Button
        label={count === undefined ? t('nearby.showUncounted') : t('nearby.show', cappedCount(count))}
        onPress={apply}
      />
      <Button
        compact
        kind="plain"
        label={t('nearby.clear')}
        disabled={countFilters(draft) === 0}
        onPress={() => setDraft(NO_FILTERS)}
      />
    </>
  );
  return (
    <Sheet title={t('nearby.filters')} onClose={onClose} footer={footer}>
      <ChooseMany
        label={t('dog.field.size')}
        options={DOG_SIZES}
        labelOf={(size) => t(`dog.size.${size}`)}
        value={draft.size}
        onChange={(sizes) => choose('size', sizes)}
      />
      <ChooseMany
        label={t('dog.field.pace')}
        options={WALK_PACES}
        labelOf={(pace) => t(`dog.pace.${pace}`)}
        value={draft.pace}
        onChange={(paces) => choose('pace', paces)}
      />
      <ChooseMany
        label={t('dog.field.length')}
        options={WALK_LENGTHS}
        labelOf={(length) => t(`dog.length.${length}`)}
        value={draft.length}
        onChange={(lengths) => choose('length', lengths)}
      />
      {tags.length > 0 && (
        <ChooseMany
          label={t('nearby.tagsNearby')}
          options={tags}
          labelOf={(tag) => `${tag} · ${tagCounts.get(tagKey(tag)) ?? 0}`}
          value={draft.tag}
          onChange={chooseTags}
          error={tooManyTags ? t('nearby.tagLimit', { count: DOG_LIMITS.tags }) : undefined}
        />
      )}
    </Sheet>
  );
}
