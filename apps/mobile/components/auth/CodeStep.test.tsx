import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderScreen } from '@/testing/render';
import { CodeStep } from './CodeStep';

test('Android’s Back returns to the email, and does not close the app', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  renderScreen(() => <CodeStep email="mia@example.com" onBack={onBack} />, { account: null });
  await act(async () => undefined);

  const handled = listen.mock.calls.some(([, press]) => press() && onBack.mock.calls.length > 0);
  expect(handled).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});
