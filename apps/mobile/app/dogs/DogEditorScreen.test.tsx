import { dogsApi } from '@buddy/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Picker from 'expo-image-picker';
import { Linking } from 'react-native';
import { endSession } from '@/stores/session';
import { cachedFiles, fakeCodecs, fakeUploads, jpegOf, pickedFile } from '@/testing/phone-photos';
import { renderScreen } from '@/testing/render';
import { cannedReplies, pageOf } from '@/testing/replies';
import { anOwnDog, aPhoto } from '@/testing/samples';
import { DogEditorScreen } from './DogEditorScreen';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const DOG = anOwnDog(1, { name: 'Mochi' });
const press = async (label) => {
  const control = await screen.findByLabelText(label);
  await act(async () => void fireEvent.press(control));
};
/** As a picker may give it: no size, no name and no type. */
const picks = (...files) => ({
  assets: files.map((bytes) => ({ uri: pickedFile(bytes), width: 0, height: 0 })),
});

function openEditor() {
  fakeCodecs();
  const calls = cannedReplies(
    [dogsApi.mine, pageOf([DOG])],
    [dogsApi.update, DOG],
    [dogsApi.attachProof, DOG],
  );
  const { navigation } = renderScreen(DogEditorScreen, { params: { dogId: DOG.id } });
  return { navigation, uploads: fakeUploads(), sent: () => calls.map(({ body }) => body).filter(Boolean) };
}

afterEach(() => act(async () => endSession('signedOut')));

test('a picked photo is optimized, retried from the same file, and saved', async () => {
  const { uploads, sent, navigation } = openEditor();
  Picker.launchImageLibraryAsync.mockResolvedValue(picks(jpegOf({ bytes: 12_000_000 }), Buffer.alloc(0)));
  await press('Add photos');
  expect(Picker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: 'current',
    allowsMultipleSelection: true,
    selectionLimit: 4,
    orderedSelection: true,
  });
  await screen.findByText('A photo wasn’t added. The file is empty.');
  await waitFor(() => expect(uploads).toHaveLength(1));
  act(() => uploads[0].options.onProgress({ bytesSent: 2, totalBytes: 5 }));
  expect(screen.getByText('Uploading 40%')).toBeOnTheScreen();

  await act(async () => uploads[0].fail(new Error('The network connection was lost.')));
  await press('Retry photo 2');
  expect(uploads[1].options.parameters).toEqual(uploads[0].options.parameters);
  expect(uploads[1].jpeg.equals(uploads[0].jpeg)).toBe(true);
  expect(uploads[1].jpeg.length).toBeLessThan(800_000);
  await act(async () => uploads[1].answer(aPhoto(2)));
  expect(screen.getByText('12.0 MB → 300 KB')).toBeOnTheScreen();
  expect(cachedFiles()).toEqual([]);

  await press('Save');
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
  expect(sent()).toMatchObject([{ name: 'Mochi', photoKeys: [aPhoto(1).objectKey, aPhoto(2).objectKey] }]);
});

test('a photographed proof holds the save back until it is uploaded', async () => {
  const { uploads, sent } = openEditor();
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  Picker.launchCameraAsync.mockResolvedValue(picks(jpegOf()));
  await press('Photograph it');
  await press('Save');
  expect(uploads[0].options.parameters.kind).toBe('proof');
  await act(async () => uploads[0].fail(new Error('The network connection was lost.')));
  await screen.findByText(/^Not saved yet, because a photo/);
  expect(sent()).toEqual([]);

  await press('Save');
  await act(async () => uploads[1].answer(aPhoto(9)));
  await waitFor(() => expect(sent()).toMatchObject([{ name: 'Mochi' }, { objectKey: aPhoto(9).objectKey }]));
});

test('a denied camera explains itself and leads to the settings', async () => {
  openEditor();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  Picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press('Take a photo');
  await screen.findByText(/isn’t allowed to use the camera/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

test('closing the editor cancels its upload and deletes the file', async () => {
  const { uploads } = openEditor();
  Picker.launchImageLibraryAsync.mockResolvedValue(picks(jpegOf()));
  await press('Add photos');
  await waitFor(() => expect(cachedFiles()).toEqual([expect.stringContaining('OptimizedPhotos')]));
  screen.unmount();
  expect(uploads[0].options.signal.aborted).toBe(true);
  expect(cachedFiles()).toEqual([]);
});
