// What version 1.0 leaves on a device. Every later version must open it, so add to these and never edit them.
const SAVED_AT = Date.parse('2027-01-05T09:00:00Z');
const PHOTO = { objectKey: 'key', thumbhash: 'hash', width: 1600, height: 1200, bytes: 300_000 };
const UPLOAD = {
  id: 'upload',
  stage: 'uploaded',
  photo: PHOTO,
  fresh: { originalBytes: 9_000_000, uploadedAt: SAVED_AT },
};
const DOG_VALUES = {
  photoCount: 1,
  name: 'Kuro',
  size: 'small',
  birthYear: '2021',
  sex: 'm',
  neutered: true,
  personality: ['calm'],
  personalityNote: 'Naps a lot',
  walkPace: 'slow',
  walkLength: 'short',
  walkPreference: 'Mornings',
  tags: ['parks'],
  typedTag: 'river',
  cautions: 'Bicycles',
  firstMeetMemo: 'Let him sniff',
};
const DRAFT = {
  clientId: 'draft',
  values: DOG_VALUES,
  photos: [UPLOAD],
  proofs: [],
  unfinished: { photos: false, proofs: true },
  keptAt: SAVED_AT,
};
const FILTERS = { size: ['small'], pace: ['slow'], length: ['short'], tag: ['parks'] };
const UNSENT = { version: 1, conversationId: 'chat', body: 'Hello', queuedAt: SAVED_AT };
const STORED = {
  session: { version: 1, state: { token: 'token', accountId: 'mia' } },
  preferences: { version: 1, state: { theme: 'dark', language: 'ja' } },
  filters: { version: 1, state: FILTERS },
  'dog-drafts': { version: 1, state: { 'mia:new': DRAFT } },
  'chat-drafts': { version: 1, state: { 'mia:chat': { text: 'On my w', keptAt: SAVED_AT } } },
  'outbox:mia:waiting': { ...UNSENT, clientId: 'waiting' },
  'outbox:mia:refused': {
    ...UNSENT,
    clientId: 'refused',
    queuedAt: SAVED_AT + 1,
    failure: { code: 'chat_closed', message: 'Closed' },
  },
};

/** Loads the stores afresh, as a start of the app does. */
async function startApp({ daysLater = 0, stored = STORED } = {}) {
  jest.resetModules();
  jest.spyOn(Date, 'now').mockReturnValue(SAVED_AT + daysLater * 24 * 60 * 60_000);
  const storage = require('@react-native-async-storage/async-storage');
  await storage.multiSet(Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]));
  const app = {
    storage,
    ...require('./session'),
    ...require('./preferences'),
    ...require('./filters'),
    ...require('./dog-drafts'),
    ...require('./chat-drafts'),
    ...require('./draft-store'),
    outbox: require('./outbox').outboxOf('mia'),
  };
  await require('./saved').storesRestored();
  await new Promise(setImmediate);
  return app;
}

test('the sign-in, preferences and filters open', async () => {
  const { useSession, usePreferences, useFilters } = await startApp();
  expect(useSession.getState()).toMatchObject({ token: 'token', accountId: 'mia' });
  expect(usePreferences.getState()).toMatchObject({ theme: 'dark', language: 'ja' });
  expect(useFilters.getState()).toEqual(FILTERS);
});

test('a dog’s draft opens, with every field that the form needs', async () => {
  const { openDraft, draftKey } = await startApp();
  const opening = openDraft(draftKey('mia'), undefined, []);
  expect(opening).toMatchObject({
    clientId: 'draft',
    values: DOG_VALUES,
    photos: { photos: [UPLOAD] },
    proofs: { omissions: [{ why: 'interrupted' }] },
  });
  const { dogFormSchema, startingValues } = require('@/lib/dogs/dog-form');
  expect(Object.keys(opening.values).sort()).toEqual(Object.keys(startingValues()).sort());
  expect(dogFormSchema.parse(opening.values).tags).toEqual(['parks', 'river']);
});

test('a chat’s draft opens, for its own account only', async () => {
  const { readChatDraft, draftKey } = await startApp();
  expect(['mia', 'ken'].map((id) => readChatDraft(draftKey(id, 'chat')))).toEqual(['On my w', '']);
});

test('a draft that nobody returned to in 30 days is deleted', async () => {
  const { storage } = await startApp({ daysLater: 31 });
  expect(await storage.getItem('dog-drafts')).not.toContain('Kuro');
  expect(await storage.getItem('chat-drafts')).not.toContain('On my w');
});

test('the outbox opens, also where a refusal’s code is no longer known', async () => {
  const failure = { code: 'retired', message: 'No' };
  const retired = { ...UNSENT, clientId: 'retired', queuedAt: SAVED_AT + 2, failure };
  const { outbox } = await startApp({ stored: { ...STORED, 'outbox:mia:retired': retired } });
  expect(outbox.unsent).toEqual([
    STORED['outbox:mia:waiting'],
    STORED['outbox:mia:refused'],
    { ...retired, failure: undefined },
  ]);
});
