import { moderationApi, type QueuedReport, type ReportDecision } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Pill, Wrap } from '@/components/ui/Pill';
import { StoredPhoto } from '@/components/ui/StoredPhoto';
import { Text } from '@/components/ui/Text';
import type { Decision } from '@/hooks/use-moderation';
import { useTimestamp } from '@/hooks/use-timestamp';
import { api } from '@/lib/api/client';
import { corners, space } from '@/theme/tokens';
import { DecisionButtons } from './DecisionButtons';
import { EvidenceBox } from './EvidenceBox';
import { History } from './History';
import { Labelled } from './Labelled';

function decisionsOn({ id, status, target, dogs }: QueuedReport, owner: string): Decision[] {
  const params = { id };
  if (status === 'actioned' && target)
    return [{ action: 'undo', name: owner, send: () => api(moderationApi.undo, { params }) }];
  if (status !== 'open') return [];

  const decision = (action: ReportDecision['action'], name = owner): Decision => ({
    action,
    name,
    send: (note) => api(moderationApi.decideReport, { params, body: { action, note } }),
  });
  return [
    decision('dismiss'),
    ...(dogs.length > 0 ? [decision('hide', dogs.map(({ name }) => name).join(', '))] : []),
    ...(target ? [decision('suspend')] : []),
  ];
}

export function ReportCard({
  report,
  onPick,
}: {
  report: QueuedReport;
  onPick: (decision: Decision) => void;
}): ReactElement {
  const { t } = useTranslation();
  const timestamp = useTimestamp();
  const { reason, detail, reporter, target, evidence, dogs } = report;
  const nameOf = (owner: QueuedReport['reporter']): string =>
    owner ? owner.nickname || t('moderation.noNickname') : t('moderation.deletedAccount');

  return (
    <Card role="article">
      <Wrap>
        <Pill
          label={t(`safety.reasons.${reason}`)}
          tone={reason === 'commercial' ? 'caution' : 'secondary'}
        />
        {target && target.timesReported > 1 && (
          <Pill label={t('moderation.timesReported', { times: target.timesReported })} />
        )}
        {target?.suspended && <Pill label={t('moderation.suspended')} tone="danger" />}
      </Wrap>
      <Text role="heading" variant="title">
        {nameOf(target)}
      </Text>
      <History actions={report.history} />
      <Labelled
        label={t('moderation.byReporter', { time: timestamp(report.createdAt) })}
        text={nameOf(reporter)}
      />
      {detail ? <Labelled label={t('moderation.detail')} text={detail} /> : null}
      {evidence ? (
        <EvidenceBox evidence={evidence} />
      ) : (
        <Callout tone="secondary" text={t('moderation.evidenceErased')} />
      )}
      {dogs.map(({ id, name, hidden, photos }) => (
        <View key={id} style={styles.dog}>
          <Wrap>
            <Text variant="subheadStrong">{name}</Text>
            {hidden && <Pill label={t('moderation.hidden')} tone="danger" />}
          </Wrap>
          <Wrap>
            {photos.map((photo, index) => (
              <StoredPhoto
                key={photo.objectKey}
                photo={photo}
                variant="full"
                contentFit="contain"
                label={t('dog.photo', { position: index + 1, total: photos.length, name })}
                style={styles.photo}
              />
            ))}
          </Wrap>
        </View>
      ))}
      <DecisionButtons decisions={decisionsOn(report, nameOf(target))} onPick={onPick} />
    </Card>
  );
}

const styles = StyleSheet.create({
  dog: { gap: space.sm },
  photo: { width: '48%', aspectRatio: 4 / 3, borderRadius: corners.row },
});
