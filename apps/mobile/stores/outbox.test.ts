import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { outboxOf } from './outbox';
import { beginSession, endSession } from './session';

test('an unsent message outlasts an expired token, stays with its account, and goes at sign-out', async () => {
  const signIn = () => beginSession({ token: 'token', user: { id: 'mia' } });
  signIn();
  await outboxOf('mia').add({ clientId: 'one', conversationId: 'chat', body: 'Hello' });
  endSession('unauthorized');
  await outboxOf('ken').erase();
  expect(outboxOf('mia').unsent).toMatchObject([{ body: 'Hello' }]);
  expect(await AsyncStorage.getItem('outbox:mia:one')).toContain('Hello');

  signIn();
  endSession('signedOut');
  await waitFor(async () => expect(await AsyncStorage.getItem('outbox:mia:one')).toBeNull());
  expect(outboxOf('mia').unsent).toEqual([]);
});
