import { nearbyApi } from '@buddy/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RefreshControl } from 'react-native';
import { renderScreen } from '@/testing/render';
import { cannedReplies, pageOf } from '@/testing/replies';
import { aNearbyDog, aPhoto, uuid } from '@/testing/samples';
import { NearbyScreen } from './NearbyScreen';

const SUMMARY = [nearbyApi.summary, { count: 1000, tags: [] }];

test('a card reads as one sentence, shows its own thumbnail and opens the dog', async () => {
  const mochi = aNearbyDog(1, { name: 'Mochi', verified: true, distanceKm: 1, tags: ['a', 'b', 'c', 'd'] });
  const puppy = aNearbyDog(2, { birthYear: new Date().getFullYear(), distanceKm: 0 });
  cannedReplies([nearbyApi.list, pageOf([puppy, mochi])], SUMMARY);
  const { navigation } = renderScreen(NearbyScreen);

  const card = await screen.findByLabelText(
    'Mochi, small dog, 3 years, 1.0 km away, vaccination verified, tagged a, b, c',
  );
  expect(screen.getByLabelText('Dog 2, small dog, under 1 year, very close')).toBeOnTheScreen();
  expect(screen.getByText('Shibuya · 999+ dogs within 3 km')).toBeOnTheScreen();
  const { objectKey, thumbhash } = aPhoto(1);
  expect(card.findByType(Image).props).toMatchObject({
    recyclingKey: objectKey,
    placeholder: { thumbhash },
    source: {
      uri: expect.stringContaining(`${objectKey}?size=card`),
      headers: { Authorization: 'Bearer test-token' },
    },
  });

  fireEvent.press(card);
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'DogDetail', params: { dogId: uuid(1) } });
});

test('pulling down starts again from the first page, and keeps the list when that fails', async () => {
  const pull = () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  cannedReplies(
    [
      nearbyApi.list,
      ({ query }) => (query.has('cursor') ? pageOf([aNearbyDog(2)]) : pageOf([aNearbyDog(1)], 'next')),
    ],
    SUMMARY,
  );
  renderScreen(NearbyScreen);
  await screen.findByText('Dog 2');

  cannedReplies();
  await pull();
  expect(await screen.findByText(/^Can’t reach the server\. Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Dog 2')).toBeOnTheScreen();

  cannedReplies([nearbyApi.list, pageOf([aNearbyDog(3)])], SUMMARY);
  await pull();
  await waitFor(() => expect(screen.queryByText('Dog 2')).toBeNull());
  expect(screen.getByText('Dog 3')).toBeOnTheScreen();
  expect(screen.queryByText(/Last updated/)).toBeNull();
});
