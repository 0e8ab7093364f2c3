import { isRejection, type Failure } from '@buddy/core';
import { ApiError } from './api-error';
import { reportRejection } from './credentials';

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    // A proxy or a captive portal answered in our server's place.
    throw new ApiError('unreachable');
  }
}

/** The JSON of a reply to a call made with `token`. A failure is thrown as an `ApiError`. */
export function readReply<Reply>(status: number, body: string, token: string | null): Reply {
  if (status === 204) return undefined as Reply;
  const json = parseJson(body);
  if (status < 300) return json as Reply;

  const { code = 'unreachable', message } = (json ?? {}) as Partial<Failure>;
  if (token && isRejection(code)) reportRejection(token, code);
  throw new ApiError(code, message);
}
