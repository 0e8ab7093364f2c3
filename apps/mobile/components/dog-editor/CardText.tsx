import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import type { DogControl } from '@/hooks/use-dog-draft';
import { describeAge } from '@/lib/dogs/describe';
import { typedYearSchema } from '@/lib/dogs/dog-form';

/** What the dog's card in Nearby will say beside the main photo, as far as it is filled in. */
export function CardText({ control }: { control: DogControl }): ReactElement {
  const { t } = useTranslation();
  const [typedName, size, typedYear] = useWatch({ control, name: ['name', 'size', 'birthYear'] });
  const name = typedName.trim();
  const year = typedYearSchema.safeParse(typedYear).data;
  const facts = [size && t(`dog.size.${size}`), year && describeAge(t, year)].filter(Boolean);
  return (
    <>
      <Text variant="headline" tone={name ? 'text' : 'secondary'} numberOfLines={2}>
        {name || t('editor.photos.unnamed')}
      </Text>
      {facts.length > 0 && (
        <Text variant="subhead" tone="secondary">
          {facts.join(' · ')}
        </Text>
      )}
    </>
  );
}
