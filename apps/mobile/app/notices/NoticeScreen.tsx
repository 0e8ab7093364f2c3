import type { Notice } from '@buddy/core';
import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MapPage } from '@/components/map/MapPage';
import { PinMap } from '@/components/map/PinMap';
import { NoticeGone } from '@/components/notices/NoticeGone';
import { OwnNoticeActions } from '@/components/notices/OwnNoticeActions';
import { WalkSummary } from '@/components/notices/WalkSummary';
import { OwnerMenu } from '@/components/safety/OwnerMenu';
import type { Reportable } from '@/components/safety/SafetySheet';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { StaleBanner } from '@/components/ui/StaleBanner';
import { PendingView } from '@/components/ui/StateView';
import { useAccount } from '@/hooks/use-account';
import { useLastKnown } from '@/hooks/use-last-known';
import { useNotice, WALK_CLOCK_MS } from '@/hooks/use-notices';
import { useNow } from '@/hooks/use-now';
import { useScreenTitle } from '@/hooks/use-screen-title';
import type { ScreenProps } from '@/lib/navigation/routes';
import { isPast, noticeState } from '@/lib/notices/sections';

function reportable({ id, ownerId, dogId, owner }: Notice): Reportable {
  return { subject: { targetUserId: ownerId, targetDogId: dogId, noticeId: id }, nickname: owner.nickname };
}

export function NoticeScreen({ route, navigation }: ScreenProps<'Notice'>): ReactElement {
  const { t } = useTranslation();
  const query = useNotice(route.params.noticeId);
  const notice = query.data;
  const known = useLastKnown(route.params.noticeId, notice);
  const own = known?.ownerId === useAccount().id;
  const now = useNow(WALK_CLOCK_MS);
  useScreenTitle(t('walks.title'));

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (notice && !own ? <OwnerMenu {...reportable(notice)} /> : null),
    });
  }, [navigation, notice, own]);

  if (notice === undefined) return <PendingView query={query} />;
  const state = notice && noticeState(notice, now);
  if (!notice || !state || (!own && isPast(state))) {
    return <NoticeGone about={known && !own ? reportable(known) : undefined} />;
  }

  const footer = own ? (
    <OwnNoticeActions id={notice.id} state={state} />
  ) : (
    <Button
      icon="paw"
      label={t('walks.seeDog', { name: notice.dog.name })}
      onPress={() => navigation.navigate('DogDetail', { dogId: notice.dogId })}
    />
  );
  return (
    <MapPage footer={footer}>
      <StaleBanner query={query} />
      <Card>
        <WalkSummary walk={notice} now={now} state={state} />
      </Card>
      {notice.approximate && !own && <Callout text={t('walks.approximateNote')} />}
      <PinMap key={`${notice.point.lat} ${notice.point.lng}`} pin={notice.point} />
    </MapPage>
  );
}
