import { ERROR_STATUS } from '@buddy/core';

class Refusal {
  constructor(
    readonly code,
    readonly message,
  ) {}
}

export const refuse = (code, message = code) => new Refusal(code, message);
export const pageOf = (items, nextCursor = null) => ({ items, nextCursor });

/**
 * Cans the server's replies, as `[endpoint, reply]` pairs, and returns the calls made. A reply may be a function
 * of the call. It must fit the endpoint's schema, and any other call fails as it would offline.
 */
export function cannedReplies(...pairs) {
  const calls = [];
  global.fetch = jest.fn(async (address, { method, headers, body }) => {
    const url = new URL(address);
    const pair = pairs.find(
      ([endpoint]) =>
        endpoint.method === method &&
        new RegExp(`^${endpoint.path.replace(/:\w+/g, '[^/]+')}$`).test(url.pathname),
    );
    if (!pair) throw new TypeError('Network request failed');

    const [endpoint, canned] = pair;
    const call = {
      endpoint,
      path: url.pathname,
      query: url.searchParams,
      headers,
      body: body && JSON.parse(body),
    };
    calls.push(call);
    const reply = typeof canned === 'function' ? await canned(call) : canned;
    if (reply instanceof Refusal)
      return { status: ERROR_STATUS[reply.code], text: async () => JSON.stringify(reply) };
    const text = JSON.stringify(endpoint.response?.parse(reply)) ?? '';
    return { status: text ? 200 : 204, text: async () => text };
  });
  return calls;
}
