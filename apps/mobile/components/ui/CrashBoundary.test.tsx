import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reportCrash, restartApp } from '@/lib/crash';
import { useSession } from '@/stores/session';
import { renderScreen } from '@/testing/render';
import { anAccount } from '@/testing/samples';
import { CrashBoundary } from './CrashBoundary';

jest.mock('@/lib/crash');

test('a crash is reported, and Restart drops the saved replies but not the sign-in', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = new Error('Broken');
  function Broken() {
    throw fault;
  }
  const cacheKey = `cache:${anAccount().id}`;
  await AsyncStorage.setItem(cacheKey, '{}');
  renderScreen(() => (
    <CrashBoundary>
      <Broken />
    </CrashBoundary>
  ));
  expect(reportCrash).toHaveBeenCalledWith(fault);

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));
  await waitFor(() => expect(restartApp).toHaveBeenCalled());
  expect(await AsyncStorage.getItem(cacheKey)).toBeNull();
  expect(useSession.getState().token).toBe('test-token');
});
