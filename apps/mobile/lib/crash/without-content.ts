import { stackFrames } from '@buddy/core';

/** A copy with only the error's kind and its place in the code. A message can quote what someone wrote. */
export function withoutContent(thrown: unknown): Error {
  const error = thrown instanceof Error ? thrown : new Error();
  const kind = /^\w+$/.test(error.name) ? error.name : 'Error';
  return Object.assign(new Error(kind), { name: kind, stack: [kind, ...stackFrames(error)].join('\n') });
}
