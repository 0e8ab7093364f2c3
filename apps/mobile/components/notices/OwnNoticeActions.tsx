import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useNoticeRemoval } from '@/hooks/use-notice-changes';
import type { NoticeState } from '@/lib/notices/sections';

const REMOVALS = { ahead: 'cancel', underWay: 'end', over: 'delete', cancelled: 'delete' } as const;

export function OwnNoticeActions({ id, state }: { id: string; state: NoticeState }): ReactElement {
  const { t } = useTranslation();
  const { navigate, goBack, isFocused } = useNavigation();
  const { ask, busy } = useNoticeRemoval(() => isFocused() && goBack());
  const kind = REMOVALS[state];
  return (
    <>
      {state === 'ahead' && (
        <Button
          label={t('common.edit')}
          disabled={busy}
          onPress={() => navigate('NoticeEditor', { noticeId: id })}
        />
      )}
      <Button
        kind="destructive"
        label={t(`walks.removal.${kind}.action`)}
        busy={busy}
        onPress={() => ask({ kind, id })}
      />
    </>
  );
}
