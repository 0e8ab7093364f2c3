import { anOwnDog, aPhoto } from '@/testing/samples';
import { keepDraft, openDraft } from './dog-drafts';
import { draftKey } from './draft-store';
import { endSession, useSession } from './session';

const KEY = draftKey('mia');
const upload = (number, hoursAgo = 0) => ({
  id: `upload-${number}`,
  stage: 'uploaded',
  photo: aPhoto(number),
  fresh: { originalBytes: 1, uploadedAt: Date.now() - hoursAgo * 3_600_000 },
});

function leaveDraft(photos, unfinished = false) {
  const draft = { clientId: 'first', values: { name: 'Kuro' }, photos, proofs: [] };
  keepDraft(KEY, { ...draft, unfinished: { photos: unfinished, proofs: false } });
}

test('photos that the server has let go, or never got, are left out and mentioned', () => {
  leaveDraft([upload(1, 25), upload(2, 3)], true);
  expect(openDraft(KEY, undefined, [])).toMatchObject({
    clientId: 'first',
    values: { name: 'Kuro', photoCount: 1 },
    photos: { photos: [{ id: 'upload-2' }], omissions: [{ why: 'lapsed' }, { why: 'interrupted' }] },
  });
});

test('the draft of a dog that was saved after all is not offered for the next one', () => {
  leaveDraft([upload(1)]);
  const opening = openDraft(KEY, undefined, [anOwnDog(1)]);
  expect(opening).toMatchObject({ restored: false, values: { name: '' } });
  expect(opening.clientId).not.toBe('first');
});

test.each([
  ['unauthorized', true],
  ['signedOut', false],
  ['deleted', false],
])('when a session ends as %s, the draft is kept: %s', (ending, kept) => {
  useSession.setState({ token: 'a-token', accountId: 'mia', ending: null });
  leaveDraft([]);
  endSession(ending);
  expect(openDraft(KEY, undefined, []).restored).toBe(kept);
  expect(openDraft(draftKey('someone-else'), undefined, []).restored).toBe(false);
});
