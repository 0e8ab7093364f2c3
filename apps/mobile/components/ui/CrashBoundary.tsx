import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { eraseAccountCache } from '@/lib/cache/account-cache';
import { reportCrash, restartApp } from '@/lib/crash';
import { useSession } from '@/stores/session';
import { Button } from './Button';
import { Page } from './Page';
import { StateView } from './StateView';

/** A saved reply that caused the crash would cause it again, so the cache goes. Unsent messages stay. */
function restartAfresh(): void {
  const { accountId } = useSession.getState();
  void Promise.allSettled([accountId && eraseAccountCache(accountId)]).then(restartApp);
}

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page>
        <StateView icon="paw-outline" title={t('settings.crash.title')} body={t('settings.crash.body')}>
          <Button label={t('settings.crash.restart')} onPress={restartAfresh} />
        </StateView>
      </Page>
    );
  }
}
