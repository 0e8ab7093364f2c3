import { blocksApi } from '@buddy/core';
import { HOUR_MS } from '../lib/clock';
import { decide, handInProof, report } from './moderation';
import { MODERATOR_EMAIL, type TestServer } from './server';
import { befriend, sayHello } from './socket';
import { postWalk } from './walks';

/** An owner with one of everything, and those who might come asking for it. All live in the same cell. */
export async function buildScene(server: TestServer) {
  const add = (email?: string) => server.addOwner({ email });
  const [owner, neighbour, blocked, suspended, moderator] = await Promise.all([
    add(),
    add(),
    add(),
    add(),
    add(MODERATOR_EMAIL),
  ]);
  const [friend, firstAsker, secondAsker, asked] = await Promise.all([add(), add(), add(), add()]);

  await owner.call(blocksApi.add, { body: { userId: blocked.id } });
  await decide(moderator, await report(friend, suspended), 'suspend');
  const pastNotice = await postWalk(owner, 1);
  server.clock.advance(3 * HOUR_MS);

  return {
    callers: { stranger: server.stranger, neighbour, blocked, suspended, moderator, owner },
    owner,
    friend,
    pastNotice,
    notice: await postWalk(owner, 5),
    proofKey: await handInProof(owner),
    conversationId: await befriend(friend, owner),
    toAccept: await sayHello(firstAsker, owner),
    toDecline: await sayHello(secondAsker, owner),
    toWithdraw: await sayHello(owner, asked),
    report: await report(asked, friend),
  };
}

export type Scene = Awaited<ReturnType<typeof buildScene>>;
