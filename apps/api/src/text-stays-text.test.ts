import { dogsApi, nearbyApi, noticesApi, requestsApi } from '@buddy/core';
import { expect, test } from 'vitest';
import { AWKWARD_TEXTS } from './testing/awkward-values';
import { decide, queuedReports, report } from './testing/moderation';
import { MODERATOR_EMAIL, useTestServer } from './testing/server';
import { connect, sayHello } from './testing/socket';
import { postWalk } from './testing/walks';

const server = useTestServer();

test.each([...AWKWARD_TEXTS.map((text) => [text, text]), ['a\0b\ud83d', 'ab']])(
  '%j reaches a neighbour and a moderator as %j',
  async (sent, text) => {
    const profile = (text) => ({
      name: text,
      tags: [text],
      cautions: text,
      firstMeetMemo: text,
      personalityNote: text,
      walkPreference: text,
    });
    const [hana, ken] = await Promise.all([
      server.addOwner({ nickname: sent, dog: profile(sent) }),
      server.addOwner(),
    ]);
    const notice = await postWalk(hana, 1, { placeName: sent, note: sent });
    const hello = await sayHello(hana, ken, sent);
    const { conversationId } = await ken.call(requestsApi.accept, { params: { id: hello.id } });
    const [hanas, kens] = [await connect(server.url, hana), await connect(server.url, ken)];
    await hanas.say(conversationId, sent);

    expect(await kens.next('message.new')).toMatchObject({ message: { body: text } });
    expect((await ken.call(nearbyApi.list, { query: { tag: [text] } })).items).toMatchObject([
      { name: text, tags: [text] },
    ]);
    expect((await ken.call(nearbyApi.summary)).tags).toEqual([{ tag: text, count: 1 }]);
    expect(await ken.call(dogsApi.profile, { params: { id: hana.dog.id } })).toMatchObject({
      ...profile(text),
      owner: { nickname: text },
    });
    expect((await ken.call(noticesApi.list)).items).toMatchObject([{ placeName: text, note: text }]);

    const moderator = await server.signIn(MODERATOR_EMAIL);
    await decide(
      moderator,
      await report(ken, hana, { detail: sent, noticeId: notice.id, conversationId }),
      'hide',
      sent,
    );
    expect(await queuedReports(moderator, true)).toMatchObject([
      {
        detail: text,
        evidence: {
          nickname: text,
          dogs: [profile(text)],
          notice: { placeName: text, note: text },
          messages: [{ body: text }, { body: text }],
        },
        history: [{ note: text }],
      },
    ]);
    expect((await hana.call(dogsApi.mine)).items).toMatchObject([{ hiddenNote: text }]);
  },
);
