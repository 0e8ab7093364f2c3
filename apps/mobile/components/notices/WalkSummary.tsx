import type { NoticeInput, PhotoRef } from '@buddy/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DogAvatar } from '@/components/ui/DogAvatar';
import { Icon } from '@/components/ui/Icon';
import { Pill, Wrap } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/use-wording';
import type { NoticeState } from '@/lib/notices/sections';
import { describeStart, describeStay } from '@/lib/notices/wording';
import { useCramped } from '@/theme/styles';
import { space } from '@/theme/tokens';

interface Props {
  walk: NoticeInput & { dog: { name: string; photo?: PhotoRef; hasCautions: boolean } };
  now: number;
  state?: NoticeState;
  own?: boolean;
}

/** A notice in words: the same in the list, on its page and before it is posted. */
export function WalkSummary({ walk, now, state, own }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  return (
    <View style={[styles.summary, !useCramped() && styles.beside]}>
      <DogAvatar photo={walk.dog.photo} size={52} />
      <View style={styles.facts}>
        <Wrap>
          <Text variant="headline" style={styles.shrinks}>
            {walk.dog.name}
          </Text>
          {state === 'underWay' && <Pill tone="success" icon="walk" label={t('walks.now')} />}
          {state === 'cancelled' && <Pill label={t('walks.cancelled')} />}
          {own && <Pill tone="accent" label={t('walks.yours')} />}
          {walk.dog.hasCautions && <Pill tone="caution" icon="warning" label={t('walks.cautions')} />}
        </Wrap>
        <View>
          <Text variant="subheadStrong">{describeStart(wording, walk.startsAt, now)}</Text>
          <Text variant="subhead" tone="secondary">
            {describeStay(wording, walk)}
          </Text>
        </View>
        <View style={styles.place}>
          <Icon name="location-outline" size={18} />
          <Text variant="subhead" style={styles.shrinks}>
            {walk.placeName}
            {walk.approximate && (
              <Text variant="subhead" tone="secondary">
                {t('walks.approximate')}
              </Text>
            )}
          </Text>
        </View>
        {walk.note ? (
          <Text variant="subhead" tone="secondary">
            {walk.note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  beside: { flexDirection: 'row' },
  facts: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  place: { flexDirection: 'row', gap: space.xs },
  shrinks: { flexShrink: 1 },
});
