import { dogsApi } from '@buddy/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { renderScreen } from '@/testing/render';
import { cannedReplies, refuse } from '@/testing/replies';
import { aDogProfile, uuid } from '@/testing/samples';
import { DogProfileScreen } from './DogProfileScreen';

const open = () => renderScreen(DogProfileScreen, { params: { dogId: uuid(1) } });

test('cautions come before the memo, empty sections are left out, and the badge explains itself', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const profile = {
    cautions: 'No treats',
    firstMeetMemo: 'Go slowly',
    verified: true,
    verifiedAt: '2026-11-03T12:00:00Z',
  };
  cannedReplies([dogsApi.profile, aDogProfile(1, profile)]);
  open();

  await screen.findByText('No treats');
  expect(
    screen.getAllByText(/No treats|Go slowly|Personality|Tags/).map(({ children }) => children[0]),
  ).toEqual(['No treats', 'Go slowly']);

  fireEvent.press(screen.getByLabelText('Verified. What was checked?'));
  expect(alert.mock.calls[0].slice(0, 2)).toEqual([
    'Vaccination proof checked',
    expect.stringContaining('November'),
  ]);
});

test('a profile that did not load says that cautions may be missing', async () => {
  open();
  expect(await screen.findByText(/may have cautions that aren’t shown yet/)).toBeOnTheScreen();
  expect(screen.queryByText('Say hello')).toBeNull();
});

test('a dog that is gone says so', async () => {
  cannedReplies([dogsApi.profile, refuse('not_found')]);
  open();
  expect(await screen.findByText('This dog is no longer available')).toBeOnTheScreen();
});
