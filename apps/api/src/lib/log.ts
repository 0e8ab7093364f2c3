import { stackFrames } from '@buddy/core';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

export type Log = Logger;

/** The error and, behind it, each of its causes. */
export function causesOf(error: unknown): (Error & { code?: unknown })[] {
  return error instanceof Error ? [error, ...causesOf(error.cause)] : [];
}

/** Messages are left out: those of the database and the mail server quote what people wrote. */
function describeError(error: unknown): object {
  const causes = causesOf(error);
  return {
    causes: causes.map(({ constructor, code }) => [constructor.name, code].filter(Boolean).join(' ')),
    stack: causes[0] && stackFrames(causes[0]).map((line) => line.trim()),
  };
}

/** Always log an error as `{ err }` with a message of your own: without one, pino uses the error's. */
export function createLog(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Log {
  const serializers = {
    err: describeError,
    // An address can hold coordinates, a search or a photo's key.
    req: ({ method }: { method: string }) => ({ method }),
    res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
  };
  return pino({ level, serializers }, destination);
}
