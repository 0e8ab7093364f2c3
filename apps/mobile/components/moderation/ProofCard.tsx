import { moderationApi, type ProofDecision, type QueuedProof } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { DogAvatar } from '@/components/ui/DogAvatar';
import { Text } from '@/components/ui/Text';
import type { Decision } from '@/hooks/use-moderation';
import { useTimestamp } from '@/hooks/use-timestamp';
import { api } from '@/lib/api/client';
import { space } from '@/theme/tokens';
import { DecisionButtons } from './DecisionButtons';
import { History } from './History';
import { Labelled } from './Labelled';
import { ProofPicture } from './ProofPicture';

/** Each carries what is on screen, so the server can refuse it if the owner has changed that since. */
function decisionsOn({ dog: { id, name, birthYear }, proof, history }: QueuedProof): Decision[] {
  if (!proof || history.length > 0) return [];
  const seen = { objectKey: proof.objectKey, dog: { name, birthYear } };
  const decision = (action: ProofDecision['action']): Decision => ({
    action,
    name,
    send: (note) =>
      api(moderationApi.decideProof, { params: { dogId: id }, body: { action, note, ...seen } }),
  });
  return [decision('reject'), decision('approve')];
}

export function ProofCard({
  entry,
  onPick,
}: {
  entry: QueuedProof;
  onPick: (decision: Decision) => void;
}): ReactElement {
  const { t } = useTranslation();
  const timestamp = useTimestamp();
  const { dog, owner, proof, history, createdAt } = entry;
  const facts = [
    t('moderation.born', { year: dog.birthYear }),
    t(`dog.sex.${dog.sex}`),
    t(`dog.size.${dog.size}`),
  ];

  return (
    <Card role="article">
      <View style={styles.dog}>
        <DogAvatar photo={dog.photo} size={56} />
        <View style={styles.facts}>
          <Text role="heading" variant="title">
            {dog.name}
          </Text>
          <Text variant="subhead" tone="secondary">
            {facts.join(' · ')}
          </Text>
        </View>
      </View>
      <Labelled label={t('dog.owner')} text={owner.nickname} />
      {proof ? (
        <ProofPicture proof={proof} label={t('moderation.proofOf', { name: dog.name })} />
      ) : (
        <Callout tone="secondary" text={t('moderation.proofReplaced')} />
      )}
      {history.length === 0 && <Labelled label={t('moderation.waitingSince')} text={timestamp(createdAt)} />}
      <History actions={history} />
      <DecisionButtons decisions={decisionsOn(entry)} onPick={onPick} />
    </Card>
  );
}

const styles = StyleSheet.create({
  dog: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  facts: { flex: 1 },
});
