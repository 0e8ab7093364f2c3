import type { Endpoint, EndpointInput, EndpointReply } from '@buddy/core';
import { ApiError } from './api-error';
import { bearer, currentToken } from './credentials';
import { readReply } from './read-reply';
import { SERVER_URL } from './server-url';

const TIMEOUT_MS = 15_000;

interface CallParts {
  params?: object;
  query?: object;
  body?: unknown;
}

/** The input may be left out for an endpoint that takes none. */
export type InputArgument<E extends Endpoint> = keyof EndpointInput<E> extends never
  ? []
  : [input: EndpointInput<E>];

export function endpointUrl({ path }: Endpoint, { params = {}, query = {} }: CallParts = {}): string {
  const filled = Object.entries(params).reduce(
    (partial, [name, value]) => partial.replace(`:${name}`, encodeURIComponent(String(value))),
    path,
  );
  const pairs = Object.entries(query).flatMap(([name, given]: [string, unknown]) =>
    [given ?? []].flat().map((value) => [name, String(value)]),
  );
  return `${SERVER_URL}${filled}${pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : ''}`;
}

export async function api<E extends Endpoint>(
  endpoint: E,
  ...[input]: InputArgument<E>
): Promise<EndpointReply<E>> {
  const parts = (input ?? {}) as CallParts;
  const token = endpoint.access === 'public' ? null : currentToken();
  const reply = await fetch(endpointUrl(endpoint, parts), {
    method: endpoint.method,
    headers: { ...bearer(token), ...(endpoint.body && { 'Content-Type': 'application/json' }) },
    body: JSON.stringify(parts.body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  })
    .then(async (response) => ({ status: response.status, body: await response.text() }))
    .catch(() => Promise.reject(new ApiError('unreachable')));
  return readReply(reply.status, reply.body, token);
}
