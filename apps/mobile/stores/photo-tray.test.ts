import { waitFor } from '@testing-library/react-native';
import { pickPhotos } from '@/lib/photos/picker';
import { fakeCodecs, fakeUploads, pickedFile } from '@/testing/phone-photos';
import { aPhoto } from '@/testing/samples';
import { createPhotoTray } from './photo-tray';

jest.mock('@/lib/photos/picker');

test('a save waits for photos that the picker has yet to hand over', async () => {
  fakeCodecs();
  const uploads = fakeUploads();
  let handOver;
  pickPhotos.mockReturnValue(new Promise((resolve) => (handOver = resolve)));
  const tray = createPhotoTray('profile', 5, { photos: [], omissions: [] });
  void tray.add('library');
  const saved = tray.finish().then((ready) => ready && tray.getState().photos);

  await new Promise(setImmediate);
  handOver([{ uri: pickedFile(), name: null }]);
  await waitFor(() => expect(uploads).toHaveLength(1));
  uploads[0].answer(aPhoto());
  expect(await saved).toMatchObject([{ photo: aPhoto() }]);
});
