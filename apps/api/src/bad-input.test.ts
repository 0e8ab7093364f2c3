import * as core from '@buddy/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { dogInput, HOME } from './testing/factories';
import { dumpTables } from './testing/rows';
import { MODERATOR_EMAIL, useTestServer } from './testing/server';

const server = useTestServer();

const ENDPOINTS = Object.entries(core)
  .filter(([name]) => name.endsWith('Api'))
  .flatMap(([, endpoints]) => Object.values(endpoints))
  .filter(({ params, query, body }) => params ?? query ?? body);

// A refused attempt still counts against its limit.
const COUNTERS = ['allowances', 'sign_in_codes'];

const awkward = fc.oneof(
  fc.constantFrom(null, '', ' ', '\0', '\ud800', '%', "'--", '٣', 'x'.repeat(2000), [], {}, [[]], ['\0']),
  fc.constantFrom(-1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324, 'NaN', 'Infinity', '1e999'),
  fc.constantFrom(
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '00000000-0000-0000-0000-000000000000',
  ),
  fc.jsonValue({ maxDepth: 1 }),
);

/** Values that pass, so that one awkward field at a time gets past the others. */
function plausibleValues(me, other) {
  return {
    ...dogInput([me.dog.photos[0].objectKey]),
    ...HOME,
    ...{ id: me.dog.id, dogId: me.dog.id, fromDogId: me.dog.id, toDogId: other.dog.id },
    ...{ userId: other.id, targetUserId: other.id, reason: 'other', message: 'Hi!', q: 'Paris' },
    ...{ key: me.dog.photos[0].objectKey, objectKey: me.dog.photos[0].objectKey },
    ...{ email: 'ken@example.com', code: '123456', pledgeAccepted: true, provider: 'google', idToken: 'x' },
    ...{
      startsAt: server.clock.fromNow(3_600_000).toISOString(),
      durationMin: 30,
      point: HOME,
      placeName: 'Park',
    },
  };
}

function fieldsOf(schema) {
  return Object.keys(
    (schema && z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties) ?? {},
  );
}

test.each(ENDPOINTS)('$method $path answers bad input with a 4xx, and saves nothing', async (endpoint) => {
  const me = await server.addOwner({ email: MODERATOR_EMAIL });
  const plausible = plausibleValues(me, await server.addOwner());
  const fields = ['params', 'query', 'body'].flatMap((part) =>
    fieldsOf(endpoint[part]).map((name) => [part, name]),
  );
  const samples = fc.sample(fc.tuple(fc.constantFrom(...fields), awkward), {
    seed: 2,
    numRuns: 12 * fields.length + 10,
  });

  let saved = await dumpTables(server, COUNTERS);
  const expectNothingSaved = async () => expect(await dumpTables(server, COUNTERS)).toBe(saved);
  for (const [[badPart, badName], value] of samples) {
    const input = {};
    for (const [part, name] of fields) input[part] = { ...input[part], [name]: plausible[name] };
    input[badPart][badName] = badPart === 'body' ? value : JSON.stringify(value).replace(/^"|"$/g, '');
    if (badPart === 'query' && typeof value === 'string') input.query[badName] = value;

    const valid = endpoint[badPart].safeParse(input[badPart]).success;
    if (valid) await expectNothingSaved();
    const response = await me.send(endpoint, input);
    const text = await response.text();
    expect(response.status, `${JSON.stringify(input)} gave ${text}`).toBeLessThan(500);
    if (response.ok) saved = await dumpTables(server, COUNTERS);
    else expect(core.failureSchema.parse(JSON.parse(text)).message).not.toBe('');
    if (!valid && badPart === 'body') expect(response.status).toBe(400);
  }
  await expectNothingSaved();
});
