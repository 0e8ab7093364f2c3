import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ZodError } from 'zod';
import { causesOf } from '../lib/log';
import { Refusal } from '../lib/refusal';
import { JSON_BODY_BYTES } from './request-bodies';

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
  if (statusCode === 413)
    return new Refusal('too_large', `body: JSON can be at most ${JSON_BODY_BYTES} bytes.`);
  if (statusCode === 415) return new Refusal('invalid_input', 'content-type: expected application/json.');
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

/** The same form of answer for a request that Node itself turns away, before it reaches any route. */
export function sendConnectionFailure({ code: cause }: ConnectionError, socket: Socket): void {
  const { status, code, message } =
    cause === 'HPE_HEADER_OVERFLOW'
      ? new Refusal('too_large', 'The address and headers are too long.')
      : new Refusal('invalid_input', 'The request is not well-formed HTTP, or took too long to arrive.');
  const body = JSON.stringify({ code, message });
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Type: application/json`;
  if (socket.writable) socket.write(`${head}\r\nContent-Length: ${body.length}\r\n\r\n${body}`);
  socket.destroy();
}
