import {
  photosApi,
  type Endpoint,
  type EndpointInput,
  type EndpointReply,
  type Failure,
  type Photo,
  type UploadFields,
} from '@buddy/core';

type Input<E extends Endpoint> = Partial<EndpointInput<E>>;
type AnyInput = { params?: object; query?: object; body?: unknown };

/** What `call` rejects with: `await expect(…).rejects.toMatchObject({ status: 409, code: 'dog_limit' })`. */
class FailedCall extends Error {
  readonly status: number;
  readonly code: Failure['code'];

  constructor(status: number, { code, message }: Failure) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

async function replyOf(response: Response) {
  if (!response.ok) throw new FailedCall(response.status, (await response.json()) as Failure);
  return response.status === 204 ? undefined : response.json();
}

/** Calls a server over HTTP, as the holder of `token` or as a stranger. */
export function createClient(url: string, token?: string) {
  /** Takes any input, and gives the response as it is. */
  function send(endpoint: Endpoint, { params = {}, query = {}, body }: AnyInput = {}, headers = {}) {
    const values = new Map(Object.entries(params));
    const address = new URL(
      endpoint.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(values.get(name))),
      url,
    );
    for (const [name, value] of Object.entries(query)) {
      for (const each of [value ?? []].flat()) address.searchParams.append(name, String(each));
    }
    const json = body !== undefined && !(body instanceof FormData);
    return fetch(address, {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: json ? JSON.stringify(body) : (body as FormData | undefined),
    });
  }

  return {
    send,
    call: async <E extends Endpoint>(endpoint: E, input?: Input<E>) =>
      (await replyOf(await send(endpoint, input as AnyInput))) as EndpointReply<E>,
    async upload(file: Uint8Array, fields: UploadFields = { kind: 'profile' }) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.append(name, value);
      body.append('file', new Blob([new Uint8Array(file)], { type: 'image/jpeg' }), 'photo.jpg');
      return (await replyOf(await send(photosApi.upload, { body }))) as Photo;
    },
  };
}

export type Client = ReturnType<typeof createClient>;
