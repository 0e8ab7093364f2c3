/** Text limits count code points, after `tidyText`. */
export const TEXT_LIMITS = {
  nickname: { min: 2, max: 20 },
  dogName: { min: 1, max: 20 },
  tag: { min: 1, max: 20 },
  personalityNote: { min: 0, max: 200 },
  walkPreference: { min: 0, max: 200 },
  cautions: { min: 0, max: 200 },
  firstMeetMemo: { min: 0, max: 300 },
  hello: { min: 1, max: 300 },
  message: { min: 1, max: 1000 },
  placeName: { min: 1, max: 80 },
  noticeNote: { min: 0, max: 100 },
  reportDetail: { min: 0, max: 1000 },
  moderatorNote: { min: 0, max: 300 },
} as const;

export const SIGN_IN_LIMITS = {
  codeDigits: 6,
  codeMinutes: 10,
  codeTries: 5,
  codesPerHour: 5,
  codesPerDay: 15,
  codesPerAddressHour: 30,
  triesPerAddressHour: 100,
  tokenDays: 30,
} as const;

export const DELETION_LIMITS = { blocksKeptDays: 365 } as const;

export const HOME_LIMITS = { movesPerDay: 5, fixTimeoutMs: 10_000, fixAccuracyM: 500 } as const;

export const DOG_LIMITS = { perOwner: 10, tags: 8, photos: 5, oldestYears: 30 } as const;

export const NEARBY_LIMITS = { radiusM: 3000, summaryDogs: 1000, summaryTags: 30 } as const;

export const PHOTO_LIMITS = {
  longestEdge: 1600,
  bytes: 800_000,
  originalBytes: 30_000_000,
  originalPixels: 120_000_000,
  uploadsPerDay: 100,
  unattachedHours: 24,
} as const;

export const NOTICE_LIMITS = {
  upcoming: 3,
  daysAhead: 7,
  minMinutes: 15,
  maxMinutes: 180,
  stepMinutes: 15,
  keptDays: 30,
  savesPerDay: 50,
} as const;

export const REQUEST_LIMITS = { perDay: 20, daysAfterDecline: 14, daysAfterWithdrawal: 1 } as const;

export const SOCKET_LIMITS = {
  frameBytes: 32_000,
  burstFrames: 200,
  framesPerSecond: 20,
  perAccount: 20,
} as const;

export const REPORT_LIMITS = { perDay: 20, copiedMessages: 30 } as const;

export const PAGE_LIMITS = { usual: 30, max: 100 } as const;
