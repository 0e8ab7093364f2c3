import { accountApi } from '@buddy/core';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { KeyboardFrame } from '@/components/ui/Page';
import { PendingView, Spinner } from '@/components/ui/StateView';
import { ApiError } from '@/lib/api/api-error';
import { currentToken } from '@/lib/api/credentials';
import { SERVER_URL } from '@/lib/api/server-url';
import { keyOf } from '@/lib/cache/queries';
import type { Language } from '@/lib/i18n';
import { CONSOLE_URL, handoverScript, type ConsoleSignal } from '@/lib/moderation/handover';
import { makeStyles, useScheme } from '@/theme/styles';

/** On a phone, the console is the web build's page. It gets the token in memory, and may go nowhere else. */
export function ConsoleView(): ReactElement {
  const { i18n } = useTranslation();
  const styles = useStyles();
  const theme = useScheme();
  const client = useQueryClient();
  const { bottom } = useSafeAreaInsets();
  const webView = useRef<WebView>(null);
  const [stage, setStage] = useState<'loading' | 'shown' | 'failed'>('loading');
  const fail = (): void => setStage('failed');

  const answer = ({ nativeEvent: { url, data } }: WebViewMessageEvent): void => {
    // iOS names the sender by its address, and Android by its origin.
    if (url !== CONSOLE_URL && url !== SERVER_URL) return;
    const token = currentToken();
    if ((data as ConsoleSignal) === 'ready' && token) {
      webView.current?.injectJavaScript(
        handoverScript({ token, theme, language: i18n.language as Language }),
      );
      setStage('shown');
    } else {
      fail();
      // The app's own call meets the same refusal, and signs out.
      void client.invalidateQueries({ queryKey: keyOf(accountApi.read) });
    }
  };

  if (stage === 'failed') {
    const load = {
      error: new ApiError('unreachable'),
      isFetching: false,
      refetch: () => setStage('loading'),
    };
    return <PendingView query={load} />;
  }
  return (
    <KeyboardFrame>
      <WebView
        ref={webView}
        source={{ uri: CONSOLE_URL }}
        incognito
        cacheEnabled={false}
        // An address outside this list would open in the browser, so all are let through to be refused below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === CONSOLE_URL}
        setSupportMultipleWindows={false}
        onMessage={answer}
        onError={fail}
        onHttpError={fail}
        onContentProcessDidTerminate={fail}
        onRenderProcessGone={fail}
        containerStyle={{ marginBottom: bottom }}
        style={styles.page}
      />
      {stage === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.page]}>
          <Spinner />
        </View>
      )}
    </KeyboardFrame>
  );
}

const useStyles = makeStyles((colors) => ({ page: { backgroundColor: colors.page } }));
