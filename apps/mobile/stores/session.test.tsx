import { accountApi } from '@buddy/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from 'react-native';
import { useDeleteAccount } from '@/hooks/use-delete-account';
import { reportRejection } from '@/lib/api/credentials';
import { cachedFiles, pickedFile } from '@/testing/phone-photos';
import { renderScreen } from '@/testing/render';
import { cannedReplies } from '@/testing/replies';
import { anAccount } from '@/testing/samples';
import { setChatDraft } from './chat-drafts';
import { keepDraft } from './dog-drafts';
import { draftKey } from './draft-store';
import { outboxOf } from './outbox';
import { useSession } from './session';
import { showToast, useToast } from './toast';

const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

function DeleteButton() {
  const { mutate } = useDeleteAccount();
  return <Button title="Delete" onPress={() => mutate()} />;
}

test('a deleted account leaves nothing, even if another call was refused before the reply came', async () => {
  const { id } = anAccount();
  cannedReplies([accountApi.remove, () => reportRejection('test-token', 'unauthorized')]);
  renderScreen(DeleteButton);
  await outboxOf(id).add({ clientId: 'one', conversationId: 'chat', body: 'Hello' });
  keepDraft(draftKey(id), { values: { name: 'Kuro' } });
  setChatDraft(draftKey(id, 'chat'), 'On my w');
  pickedFile();
  showToast('Ken sent a message');

  fireEvent.press(screen.getByText('Delete'));
  await waitFor(() => expect(useSession.getState().ending).toBe('deleted'));
  await waitFor(async () => expect(await everythingStored()).not.toContain(id));
  expect(cachedFiles()).toEqual([]);
  expect(useToast.getState().toast).toBeNull();
});
