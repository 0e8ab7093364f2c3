import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a step within a first screen, where Android's Back would otherwise close the app. */
export function useAndroidBack(enabled: boolean, onBack: () => void): void {
  const listening = useIsFocused() && enabled && Platform.OS === 'android';
  const stepBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!listening) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => subscription.remove();
  }, [listening]);
}
