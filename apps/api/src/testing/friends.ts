import type { TestServer } from './server';
import { befriend, connect } from './socket';

/** Two new owners with a chat, each on an open socket. Ken's may go to another server. */
export async function connectedFriends(server: TestServer, kensUrl = server.url) {
  const [hana, ken] = await Promise.all([server.addOwner(), server.addOwner({ nickname: 'Ken' })]);
  const id = await befriend(hana, ken);
  return { hana, ken, id, hanas: await connect(server.url, hana), kens: await connect(kensUrl, ken) };
}
