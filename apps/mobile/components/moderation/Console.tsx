import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList } from '@/components/safety/CardList';
import { Chip } from '@/components/ui/Chip';
import { StateView } from '@/components/ui/StateView';
import { useProofQueue, useReportQueue, type Decision } from '@/hooks/use-moderation';
import { space } from '@/theme/tokens';
import { DecisionSheet } from './DecisionSheet';
import { ProofCard } from './ProofCard';
import { ReportCard } from './ReportCard';

const QUEUES = ['reports', 'proofs'] as const;

export function Console(): ReactElement {
  const { t } = useTranslation();
  const [queue, setQueue] = useState<(typeof QUEUES)[number]>('reports');
  const [handled, setHandled] = useState(false);
  const [decision, setDecision] = useState<Decision | null>(null);
  const reports = useReportQueue(handled, queue === 'reports');
  const proofs = useProofQueue(handled, queue === 'proofs');

  const empty = handled ? (
    <StateView icon="archive-outline" title={t('moderation.empty.handled')} />
  ) : (
    <StateView
      icon="checkmark-done"
      title={t(`moderation.empty.${queue}`)}
      body={t('moderation.empty.body')}
    />
  );
  const list = { empty, idOf: ({ id }: { id: string }) => id };

  return (
    <>
      <View style={styles.bar}>
        <View role="radiogroup" aria-label={t('moderation.queue')} style={styles.queues}>
          {QUEUES.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`moderation.queues.${name}`)}
              selected={name === queue}
              onPress={() => setQueue(name)}
            />
          ))}
        </View>
        <Chip
          role="checkbox"
          label={t('moderation.showHandled')}
          selected={handled}
          onPress={() => setHandled(!handled)}
        />
      </View>
      <View key={`${queue} ${handled}`} style={styles.list}>
        {queue === 'reports' ? (
          <CardList
            {...list}
            query={reports}
            cardOf={(report) => <ReportCard report={report} onPick={setDecision} />}
          />
        ) : (
          <CardList
            {...list}
            query={proofs}
            cardOf={(entry) => <ProofCard key={entry.id} entry={entry} onPick={setDecision} />}
          />
        )}
      </View>
      {decision && <DecisionSheet decision={decision} onClose={() => setDecision(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  queues: { flexDirection: 'row', gap: space.xs },
  list: { flex: 1 },
});
