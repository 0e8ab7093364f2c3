import { ERROR_STATUS, type ErrorCode } from '@buddy/core';

/** A failure that the caller is told about. Thrown inside a transaction, it also undoes the writes. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.status = ERROR_STATUS[code];
  }
}

/** The one answer for what does not exist and for what the viewer may not see. */
export function notFound(thing: string): Refusal {
  return new Refusal('not_found', `This ${thing} is not available.`);
}
