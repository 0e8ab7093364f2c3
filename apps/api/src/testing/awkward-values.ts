import { HOUR_MS, type Clock } from '../lib/clock';
import type { Scene } from './access-scene';

/** Each is short enough for a name, and must come back exactly as it is. */
export const AWKWARD_TEXTS = [
  '<img src=x>&amp;',
  `'); "--\\ $1 %_`,
  '{a,"b"}',
  'NULL',
  '\\u0000',
  '🐕‍🦺👩🏽‍🦰🇯🇵',
  'שלום مرحبا 12',
  'ぽち　ﾎﾟﾁ',
  '__proto__',
];

export const JUNK = [
  ...[undefined, null, true, false, [], {}, [[]], { length: 1 }],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'a\udc00b',
    '%',
    '٣',
    'ﷺ'.repeat(20),
    'x'.repeat(2000),
    'NaN',
    '1e999',
  ],
  ...[-1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324],
];

/** Values that pass for one field or another: the wrong thing's id, the ends of each range, and awkward text. */
export function lookalikesIn(scene: Scene, clock: Clock) {
  const { owner, friend, callers, notice, pastNotice, toAccept, toWithdraw, report } = scene;
  const owners = [owner, friend, callers.blocked, callers.suspended, callers.moderator];
  const dogs = owners.map(({ dog }) => dog);
  return [
    ...[...owners, ...dogs, notice, pastNotice, toAccept, toWithdraw, report].map(({ id }) => id),
    ...[scene.conversationId, owner.dog.id.toUpperCase(), '00000000-0000-0000-0000-000000000000'],
    ...[scene.proofKey, ...dogs.map(({ photos }) => photos[0]!.objectKey)],
    ...[callers.suspended.email, "o'hara+dogs@example.com", '１２３ ４５６'],
    ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
    ...[5.5, 24].map((hours) =>
      clock
        .fromNow(hours * HOUR_MS)
        .toISOString()
        .replace('Z', '999999-00:30'),
    ),
    ...[-180, -90, 0, 1, 15, 90, 100, 180, 2 ** 31 - 1, clock.now().getFullYear()],
    ...[
      { lat: 90, lng: -180 },
      { lat: -90, lng: 180 },
      { lat: 5e-324, lng: 0 },
      { name: '\0', birthYear: 2 ** 40 },
    ],
    ...['small', 'fast', 'long', 'shy'],
    ...AWKWARD_TEXTS,
  ];
}
