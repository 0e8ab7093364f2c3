import { dogsApi, noticesApi } from '@buddy/core';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aNotice } from '@/testing/notices';
import { renderScreen } from '@/testing/render';
import { cannedReplies, pageOf } from '@/testing/replies';
import { aDogProfile, uuid } from '@/testing/samples';
import { NoticeEditorScreen } from './NoticeEditorScreen';

const notice = aNotice(5, Date.now() + 3_600_000);
const myDog = {
  ...aDogProfile(1),
  ownerId: uuid(9000),
  proofStatus: 'none',
  proof: null,
  proofNote: '',
  hidden: false,
  hiddenNote: '',
  createdAt: notice.createdAt,
};

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

it('goes back from Confirm to the fields, and closes once the edit is saved', async () => {
  const calls = cannedReplies(
    [dogsApi.mine, pageOf([myDog])],
    [noticesApi.read, notice],
    [noticesApi.update, ({ body }) => ({ ...notice, ...body })],
  );
  const { navigation } = renderScreen(NoticeEditorScreen, { params: { noticeId: notice.id } });
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Bring a ball');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 180);
  await press('Review');
  expect(screen.getByText(/^3 h, until/)).toBeOnTheScreen();

  act(() => navigation.goBack());
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Bring a ball');
  await press('Review');
  await press('Save');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
  const saved = calls.find(({ endpoint }) => endpoint === noticesApi.update);
  expect(saved.body).toMatchObject({ note: 'Bring a ball', durationMin: 180, startsAt: notice.startsAt });
});
