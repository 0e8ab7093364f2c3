import { snapToGrid } from '@buddy/core';
import * as Location from 'expo-location';
import { takeHomeFix } from './home-fix';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const device = jest.mocked(Location);
const DOORSTEP = { lat: 35.658034, lng: 139.701636 };
const fixWithin = (accuracy) => ({ coords: { latitude: DOORSTEP.lat, longitude: DOORSTEP.lng, accuracy } });

beforeEach(() => {
  jest.useFakeTimers();
  device.hasServicesEnabledAsync.mockResolvedValue(true);
  device.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  device.getCurrentPositionAsync.mockReset().mockResolvedValue(fixWithin(500));
});
afterEach(() => jest.useRealTimers());

it('takes one fresh fix and gives back only its cell', async () => {
  expect(await takeHomeFix()).toEqual({ home: snapToGrid(DOORSTEP) });
  expect(device.getCurrentPositionAsync.mock.calls).toEqual([[expect.objectContaining({ maximumAge: 0 })]]);
});

it.each([501, null])('will not make a home of a fix with accuracy %s', async (accuracy) => {
  device.getCurrentPositionAsync.mockResolvedValue(fixWithin(accuracy));
  expect(await takeHomeFix()).toEqual({ failure: 'coarse', near: snapToGrid(DOORSTEP) });
});

it.each([
  ['denied', 'denied'],
  ['granted', 'noFix'],
])('reads an ungranted "%s" as %s', async (status, failure) => {
  device.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, status });
  expect(await takeHomeFix()).toEqual({ failure });
  expect(device.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('says when location services are off', async () => {
  device.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await takeHomeFix()).toEqual({ failure: 'servicesOff' });
});

it('gives up on a device that never answers', async () => {
  device.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const fix = takeHomeFix();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await fix).toEqual({ failure: 'noFix' });
});

it('survives a device that fails', async () => {
  device.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));
  expect(await takeHomeFix()).toEqual({ failure: 'noFix' });
});
