import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ZodError } from 'zod';
import { causesOf } from '../lib/log';
import { Refusal } from '../lib/refusal';

const MOST_PROBLEMS = 5;
const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
// Socket errors, and PostgreSQL's classes for a lost connection, too many of them, a shutdown and a deadlock.
const DATABASE_AWAY = /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08...|53300|57P0.|40P01)$/;
// `pg` gives these no code.
const CONNECTION_LOST =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

function invalidInput(problems: [field: string, message?: string][]): Refusal {
  const listed = problems.slice(0, MOST_PROBLEMS).map(([field, message]) => `${field}: ${message}`);
  return new Refusal('invalid_input', listed.join('; '));
}

/** What to tell the caller about any error. A fault of ours gives nothing away. */
export function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) {
    return invalidInput(error.issues.map(({ path, message }) => [path.join('.') || 'input', message]));
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    return invalidInput(
      error.validation.map(({ instancePath, message }) => [
        instancePath.slice(1).replaceAll('/', '.') || 'body',
        message,
      ]),
    );
  }

  const { statusCode = 500, message = '' } = error as Partial<FastifyError>;
  if (statusCode === 413) return new Refusal('too_large', message);
  if (statusCode < 500) return new Refusal('invalid_input', message);

  const causes = causesOf(error);
  if (causes.some(({ code }) => DISK_FULL.test(String(code)))) {
    return new Refusal('storage_full', 'The server has run out of storage. Nothing was saved.');
  }
  if (causes.some(({ code, message }) => DATABASE_AWAY.test(String(code)) || CONNECTION_LOST.test(message))) {
    return new Refusal('unavailable', 'The server is not available just now. Please try again.');
  }
  return new Refusal('internal', 'Something went wrong on the server.');
}

export function sendFailure(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, code, message } = toRefusal(error);
  if (status >= 500 && !(error instanceof Refusal)) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'A call failed');
  }
  return reply.code(status).header('cache-control', 'no-store').send({ code, message });
}
