import {
  accountApi,
  blocksApi,
  chatApi,
  dogsApi,
  geoApi,
  moderationApi,
  nearbyApi,
  noticesApi,
  oauthApi,
  photosApi,
  reportsApi,
  requestsApi,
  SOCKET_PATH,
  type Endpoint,
} from '@buddy/core';
import type { Scene } from './access-scene';
import { dogInput, HOME, makeJpeg } from './factories';
import type { TestOwner } from './server';
import { walkInput } from './walks';

/** In the order in which they call. The owner comes last, and shows that a refusal was not down to the input. */
export const CALLERS = ['stranger', 'neighbour', 'blocked', 'suspended', 'moderator', 'owner'] as const;

/** For each caller, "ok" or the code of the refusal. */
type Outcomes = Record<(typeof CALLERS)[number], string>;

/** `me` is the caller, or the owner when the caller is not signed in. */
type Input = (scene: Scene, me: TestOwner) => object | Promise<object>;
type Row = [route: Pick<Endpoint, 'method' | 'path'>, expected: Outcomes, input?: Input];

const everyone = (outcome: string) => Object.fromEntries(CALLERS.map((name) => [name, outcome])) as Outcomes;
const signedIn = (outcome: string) => ({
  ...everyone(outcome),
  stranger: 'unauthorized',
  suspended: 'suspended',
});

const ANYONE = everyone('ok');
const ANY_OWNER = signedIn('ok');
const NOT_BLOCKED = { ...ANY_OWNER, blocked: 'not_found' };
const OWNER_ONLY = { ...signedIn('not_found'), owner: 'ok' };
const OWNER_AND_MODERATOR = { ...OWNER_ONLY, moderator: 'ok' };
const MODERATOR_ONLY = { ...signedIn('forbidden'), moderator: 'ok' };
const NOT_ON_ONESELF = { ...ANY_OWNER, owner: 'invalid_input' };

const get = (path: string) => ({ method: 'GET', path }) as const;
const at = ({ id }: { id: string }) => ({ params: { id } });

async function upload() {
  const body = new FormData();
  body.append('kind', 'profile');
  body.append('file', new Blob([new Uint8Array(await makeJpeg())], { type: 'image/jpeg' }), 'photo.jpg');
  return { body };
}

async function newDog(_scene: Scene, me: TestOwner) {
  // A suspended owner cannot upload, and is refused before the key is looked at.
  const { objectKey } = await me.upload(await makeJpeg()).catch(() => me.dog.photos[0]!);
  return { body: dogInput([objectKey]) };
}

/** Each group gets a fresh scene, and its rows run in order. */
export const ACCESS_TABLE: Record<string, Row[]> = {
  'open routes': [
    [get('/'), ANYONE],
    [get('/app'), ANYONE],
    [get('/app/*'), ANYONE],
    [get('/openapi.json'), ANYONE],
    [accountApi.health, ANYONE],
    [accountApi.serverInfo, ANYONE],
    [accountApi.sendCode, ANYONE, (_, me) => ({ body: { email: me.email } })],
    [
      accountApi.verifyCode,
      everyone('code_expired'),
      () => ({ body: { email: 'nobody@example.com', code: '000000', pledgeAccepted: true } }),
    ],
    [
      oauthApi.exchange,
      everyone('invalid_identity'),
      () => ({ body: { provider: 'google', idToken: 'not a token', pledgeAccepted: true } }),
    ],
    [get(SOCKET_PATH), ANY_OWNER],
  ],
  'the account': [
    [accountApi.read, ANY_OWNER],
    [accountApi.badges, ANY_OWNER],
    [accountApi.change, ANY_OWNER, () => ({ body: { nickname: 'Mia' } })],
    [accountApi.setHome, ANY_OWNER, () => ({ body: HOME })],
    [accountApi.renewToken, ANY_OWNER],
    [accountApi.signOut, ANY_OWNER],
  ],
  'dogs and photos': [
    [nearbyApi.list, ANY_OWNER],
    [nearbyApi.summary, ANY_OWNER],
    [dogsApi.mine, ANY_OWNER],
    [dogsApi.profile, NOT_BLOCKED, ({ owner }) => at(owner.dog)],
    [photosApi.download, NOT_BLOCKED, ({ owner }) => ({ params: { key: owner.dog.photos[0]!.objectKey } })],
    [photosApi.download, OWNER_AND_MODERATOR, ({ proofKey }) => ({ params: { key: proofKey } })],
    [
      photosApi.download,
      OWNER_AND_MODERATOR,
      ({ proofKey }) => ({ params: { key: proofKey }, query: { size: 'card' } }),
    ],
    [photosApi.upload, ANY_OWNER, upload],
    [dogsApi.create, ANY_OWNER, newDog],
    [
      dogsApi.update,
      OWNER_ONLY,
      ({ owner }) => ({ ...at(owner.dog), body: dogInput([owner.dog.photos[0]!.objectKey]) }),
    ],
    [
      dogsApi.attachProof,
      OWNER_ONLY,
      ({ owner, proofKey }) => ({ ...at(owner.dog), body: { objectKey: proofKey } }),
    ],
    [dogsApi.remove, OWNER_ONLY, ({ owner }) => at(owner.dog)],
  ],
  'notices and places': [
    [geoApi.reverse, ANY_OWNER, () => ({ query: HOME })],
    [geoApi.places, ANY_OWNER, () => ({ query: { q: 'Tokyo' } })],
    [noticesApi.list, ANY_OWNER],
    [noticesApi.markSeen, ANY_OWNER],
    [noticesApi.read, NOT_BLOCKED, ({ notice }) => at(notice)],
    [noticesApi.read, OWNER_ONLY, ({ pastNotice }) => at(pastNotice)],
    [noticesApi.create, OWNER_ONLY, ({ owner }) => ({ body: walkInput(owner, 8) })],
    [noticesApi.update, OWNER_ONLY, ({ notice }, me) => ({ ...at(notice), body: walkInput(me, 6) })],
    [noticesApi.cancel, OWNER_ONLY, ({ notice }) => at(notice)],
    [noticesApi.remove, OWNER_ONLY, ({ pastNotice }) => at(pastNotice)],
    [noticesApi.removePast, ANY_OWNER],
  ],
  'requests and chats': [
    [requestsApi.list, ANY_OWNER],
    [
      requestsApi.send,
      { ...NOT_BLOCKED, owner: 'not_found' },
      ({ owner }, me) => ({ body: { fromDogId: me.dog.id, toDogId: owner.dog.id, message: 'Hi!' } }),
    ],
    [requestsApi.accept, OWNER_ONLY, ({ toAccept }) => at(toAccept)],
    [requestsApi.decline, OWNER_ONLY, ({ toDecline }) => at(toDecline)],
    [requestsApi.withdraw, OWNER_ONLY, ({ toWithdraw }) => at(toWithdraw)],
    [chatApi.list, ANY_OWNER],
    [chatApi.read, OWNER_ONLY, ({ conversationId }) => at({ id: conversationId })],
    [chatApi.messages, OWNER_ONLY, ({ conversationId }) => at({ id: conversationId })],
  ],
  'blocks and reports': [
    [blocksApi.list, ANY_OWNER],
    [
      reportsApi.send,
      OWNER_ONLY,
      ({ friend, conversationId }) => ({
        body: { targetUserId: friend.id, reason: 'other', conversationId },
      }),
    ],
    [reportsApi.send, NOT_ON_ONESELF, ({ owner }) => ({ body: { targetUserId: owner.id, reason: 'other' } })],
    [blocksApi.add, NOT_ON_ONESELF, ({ owner }) => ({ body: { userId: owner.id } })],
    [blocksApi.remove, ANY_OWNER, ({ owner }) => ({ params: { userId: owner.id } })],
  ],
  'moderation and leaving': [
    [moderationApi.reports, MODERATOR_ONLY],
    [moderationApi.proofs, MODERATOR_ONLY],
    [
      moderationApi.decideReport,
      MODERATOR_ONLY,
      ({ report }) => ({ ...at(report), body: { action: 'hide' } }),
    ],
    [moderationApi.undo, MODERATOR_ONLY, ({ report }) => at(report)],
    [
      moderationApi.decideProof,
      MODERATOR_ONLY,
      ({ owner, proofKey }) => ({
        params: { dogId: owner.dog.id },
        body: { action: 'approve', objectKey: proofKey },
      }),
    ],
    [accountApi.remove, ANY_OWNER],
  ],
};
