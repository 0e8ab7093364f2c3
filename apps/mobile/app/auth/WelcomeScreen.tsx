import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { Callout } from '@/components/ui/Callout';
import { Page } from '@/components/ui/Page';
import { useServerInfo } from '@/hooks/use-server-info';
import { useSession } from '@/stores/session';
import { space } from '@/theme/tokens';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const ending = useSession((session) => session.ending);
  const contact = useServerInfo()?.contactEmail;
  const [{ email, sent }, setProgress] = useState({ email: '', sent: false });

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <Page>
        <View style={styles.content}>
          {sent ? (
            <CodeStep email={email} onBack={() => setProgress({ email, sent: false })} />
          ) : (
            <>
              <WelcomeHero />
              {ending && ending !== 'signedOut' && (
                <Callout
                  tone={ending === 'suspended' ? 'danger' : 'accent'}
                  text={
                    ending === 'suspended' && contact
                      ? t('auth.suspendedWithContact', { contact })
                      : t(`auth.ended.${ending}`)
                  }
                />
              )}
              <EmailStep lastEmail={email} onSent={(to) => setProgress({ email: to, sent: true })} />
            </>
          )}
        </View>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.xl },
});
