import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { QuestionHost } from '@/components/ui/QuestionHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useAppliedPreferences } from '@/hooks/use-applied-preferences';
import { watchConnectivity } from '@/lib/device/connectivity';
import { storesRestored } from '@/stores/saved';
import { paperThemes } from '@/theme/library-themes';
import { palettes, sizes } from '@/theme/tokens';
import { SessionGate } from './SessionGate';

void SplashScreen.preventAutoHideAsync();
watchConnectivity();

export function App(): ReactElement {
  const scheme = useAppliedPreferences();
  const [restored, setRestored] = useState(false);
  useFonts(Ionicons.font);
  useEffect(() => {
    void storesRestored().then(() => {
      setRestored(true);
      SplashScreen.hide();
    });
  }, []);

  return (
    <GestureHandlerRootView style={[styles.window, { backgroundColor: palettes[scheme].page }]}>
      <SafeAreaProvider>
        <PaperProvider theme={paperThemes[scheme]}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <View role="main" style={styles.column}>
            <CrashBoundary>{restored && <SessionGate />}</CrashBoundary>
            <ToastHost />
          </View>
          <QuestionHost />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
});
