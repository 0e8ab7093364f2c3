import type { NearbyFilters } from '@buddy/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/use-account';
import { useNearbySummary } from '@/hooks/use-nearby';
import { cappedCount } from '@/lib/dogs/describe';
import { removeFilter } from '@/stores/filters';
import { space } from '@/theme/tokens';

type ActiveFilter = [kind: keyof NearbyFilters, value: string, label: string];

function activeFilters(t: TFunction, { size, pace, length, tag }: NearbyFilters): ActiveFilter[] {
  return [
    ...size.map((value): ActiveFilter => ['size', value, t(`dog.size.${value}`)]),
    ...pace.map((value): ActiveFilter => ['pace', value, t(`dog.pacePhrase.${value}`)]),
    ...length.map((value): ActiveFilter => ['length', value, t(`dog.lengthPhrase.${value}`)]),
    ...tag.map((value): ActiveFilter => ['tag', value, `#${value}`]),
  ];
}

/** The viewer's area, how many dogs are listed, and the filters that are on. */
export function NearbyHeader({ filters }: { filters: NearbyFilters }): ReactElement {
  const { t } = useTranslation();
  const { areaName } = useAccount();
  const summary = useNearbySummary(filters);
  const active = activeFilters(t, filters);
  const count =
    summary && t(active.length > 0 ? 'nearby.matchCount' : 'nearby.count', cappedCount(summary.count));
  return (
    <View style={styles.header}>
      <Text variant="subhead" tone="secondary" aria-live="polite">
        {/* The blank keeps the line's height while the count loads. */}
        {[areaName, count].filter(Boolean).join(' · ') || '\u00a0'}
      </Text>
      {active.length > 0 && (
        <Wrap>
          {active.map(([kind, value, label]) => (
            <Chip
              key={`${kind} ${value}`}
              selected
              label={label}
              aria-label={t('nearby.removeFilter', { filter: label })}
              trailingIcon="close"
              onPress={() => removeFilter(kind, value)}
            />
          ))}
        </Wrap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
