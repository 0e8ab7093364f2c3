import { HOME_LIMITS, snapToGrid, type Point } from '@buddy/core';
import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type LocationOptions,
} from 'expo-location';

export type FixFailure = 'denied' | 'servicesOff' | 'noFix' | 'coarse';

/** A coarse fix is no home, but it still tells the map where to open. */
export type HomeFix = { home: Point } | { failure: FixFailure; near?: Point };

// `maximumAge` is read by the web build, which otherwise accepts a position of any age.
const FRESH_FIX: LocationOptions & { maximumAge: number } = { accuracy: Accuracy.High, maximumAge: 0 };

async function positionInTime(): Promise<HomeFix> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const position = await Promise.race([
    getCurrentPositionAsync(FRESH_FIX),
    new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), HOME_LIMITS.fixTimeoutMs))),
  ]).finally(() => clearTimeout(timer));
  if (!position) return { failure: 'noFix' };

  const { latitude, longitude, accuracy } = position.coords;
  const snapped = snapToGrid({ lat: latitude, lng: longitude });
  return (accuracy ?? Infinity) <= HOME_LIMITS.fixAccuracyM
    ? { home: snapped }
    : { failure: 'coarse', near: snapped };
}

/** Asks the device where it is, once. The exact position never leaves this file. */
export async function takeHomeFix(): Promise<HomeFix> {
  try {
    if (!(await hasServicesEnabledAsync())) return { failure: 'servicesOff' };
    const { granted, status } = await requestForegroundPermissionsAsync();
    // A browser that was allowed to look but found nothing reports GRANTED without `granted`.
    if (!granted) return { failure: status === PermissionStatus.GRANTED ? 'noFix' : 'denied' };
    return await positionInTime();
  } catch {
    return { failure: 'noFix' };
  }
}
