import { UploadType } from 'expo-file-system';
import { useSession } from '@/stores/session';
import { fakeUploads, pickedFile } from '@/testing/phone-photos';
import { aPhoto } from '@/testing/samples';
import { STALL_MS, uploadPhoto } from './upload';

const FIELDS = { kind: 'proof', clientId: 'first' };
let uploads;

async function start({ signal = new AbortController().signal, onProgress = () => {} } = {}) {
  const outcome = uploadPhoto({ uri: pickedFile(), fields: FIELDS, signal, onProgress }).catch(
    (error) => error,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { outcome };
}

beforeEach(() => {
  jest.useFakeTimers();
  useSession.setState({ token: 'a-token', accountId: 'an-account' });
  uploads = fakeUploads();
});

test('the file goes as multipart in a foreground session, with its fields and the token', async () => {
  const { outcome } = await start();
  expect(uploads[0]).toMatchObject({
    url: expect.stringMatching(/\/photos$/),
    options: {
      uploadType: UploadType.MULTIPART,
      sessionType: 'foreground',
      fieldName: 'file',
      mimeType: 'image/jpeg',
      parameters: FIELDS,
      headers: { Authorization: 'Bearer a-token' },
    },
  });
  uploads[0].answer(aPhoto());
  expect(await outcome).toEqual(aPhoto());
  expect(jest.getTimerCount()).toBe(0);
});

test('a slow upload goes on for as long as it moves, and is stopped once it does not', async () => {
  const onProgress = jest.fn();
  const { outcome } = await start({ onProgress });
  for (const bytesSent of [1, 2, 3]) {
    await jest.advanceTimersByTimeAsync(STALL_MS - 1);
    uploads[0].options.onProgress({ bytesSent, totalBytes: 4 });
  }
  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75]]);
  expect(uploads[0].options.signal.aborted).toBe(false);
  await jest.advanceTimersByTimeAsync(STALL_MS);
  expect(await outcome).toMatchObject({ code: 'unreachable' });
});

test('two go at once, and one that is cancelled while it waits is never sent', async () => {
  const removal = new AbortController();
  const started = [
    await start({ signal: removal.signal }),
    await start(),
    await start({ signal: removal.signal }),
  ];
  expect(uploads).toHaveLength(2);
  removal.abort();
  uploads[1].answer(aPhoto());
  await Promise.all(started.map(({ outcome }) => outcome));
  expect(uploads.map(({ options }) => options.signal.aborted)).toEqual([true, false]);
});

test('a refused token ends the session, as on any other call', async () => {
  const { outcome } = await start();
  uploads[0].answer({ code: 'unauthorized', message: 'Sign in again.' }, 401);
  expect(await outcome).toMatchObject({ code: 'unauthorized' });
  expect(useSession.getState().token).toBeNull();
});
