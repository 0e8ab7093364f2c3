import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells the query cache when the phone is connected and when the app is in front. */
export function watchConnectivity(): void {
  // Left on, NetInfo would keep calling a Google address to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports no change of network to an app in the background, which could then stay offline.
      if (state === 'active') void NetInfo.refresh();
      setFocused(state === 'active');
    });
    return () => subscription.remove();
  });
}
