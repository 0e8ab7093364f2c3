import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchConnectivity } from './connectivity';

test('the network is looked at again when the app returns to the front', () => {
  watchConnectivity();
  const [, changeTo] = AppState.addEventListener.mock.lastCall;
  changeTo('background');
  expect([focusManager.isFocused(), NetInfo.refresh.mock.calls.length]).toEqual([false, 0]);
  changeTo('active');
  expect([focusManager.isFocused(), NetInfo.refresh.mock.calls.length]).toEqual([true, 1]);
});
