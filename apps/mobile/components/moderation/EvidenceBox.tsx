import type { Evidence } from '@buddy/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTimestamp } from '@/hooks/use-timestamp';
import { makeStyles } from '@/theme/styles';
import { corners, space } from '@/theme/tokens';
import { Labelled } from './Labelled';

export function EvidenceBox({ evidence }: { evidence: Evidence }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const timestamp = useTimestamp();
  const { nickname, dogs, notice, messages } = evidence;

  const lines = [
    ...messages.map(({ byReporter, body, createdAt }) => ({
      label: t(byReporter ? 'moderation.byReporter' : 'moderation.byTarget', {
        time: timestamp(createdAt),
      }),
      text: body,
    })),
    ...(notice
      ? [
          {
            label: t('moderation.notice', { time: timestamp(notice.startsAt) }),
            text: notice.placeName,
          },
          { label: t('moderation.noticeNote'), text: notice.note },
        ]
      : []),
    { label: t('moderation.nickname'), text: nickname },
    ...dogs.flatMap((dog) => [
      { label: t('moderation.dog'), text: dog.name },
      { label: t('dog.field.tags'), text: dog.tags.join(', ') },
      { label: t('dog.field.personality'), text: dog.personalityNote },
      { label: t('dog.field.walkStyle'), text: dog.walkPreference },
      { label: t('dog.field.cautions'), text: dog.cautions },
      { label: t('dog.field.firstMeetMemo'), text: dog.firstMeetMemo },
    ]),
  ];

  return (
    <View style={styles.box}>
      <Text variant="section" tone="secondary">
        {t('moderation.evidence')}
      </Text>
      {lines.map((line, index) => line.text !== '' && <Labelled key={index} {...line} />)}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  box: { gap: space.sm, padding: space.md, borderRadius: corners.row, backgroundColor: colors.page },
}));
