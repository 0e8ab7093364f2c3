import { PHOTO_LIMITS, uploadFieldsSchema, type UploadFields } from '@buddy/core';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { photoTooLarge } from '../lib/photo-intake';
import { Refusal } from '../lib/refusal';

const MOST_FORM_BYTES = PHOTO_LIMITS.bytes + 10_000;

export async function acceptUploads(app: FastifyInstance): Promise<void> {
  await app.register(multipart, { limits: { fileSize: MOST_FORM_BYTES, fieldSize: 200, parts: 8 } });
}

async function readParts(request: FastifyRequest): Promise<Map<string, unknown>> {
  const parts = new Map<string, unknown>();
  for await (const part of request.parts()) {
    if (parts.has(part.fieldname)) throw new Refusal('invalid_input', `${part.fieldname}: given twice.`);
    parts.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
  }
  return parts;
}

/** The parser would read an oversized body to its end. This rejects as soon as it passes the limit. */
function overflowOf({ raw, headers }: FastifyRequest): Promise<never> {
  return new Promise((_resolve, reject) => {
    let received = 0;
    if (Number(headers['content-length']) > MOST_FORM_BYTES) reject(photoTooLarge());
    raw.on('data', (chunk: Buffer) => {
      received += chunk.length;
      if (received > MOST_FORM_BYTES) reject(photoTooLarge());
    });
  });
}

export async function readUpload(request: FastifyRequest): Promise<{ fields: UploadFields; file: Buffer }> {
  if (!request.isMultipart()) throw new Refusal('invalid_input', 'body: expected multipart/form-data.');
  const parts = await Promise.race([readParts(request), overflowOf(request)]).catch((error: Error) => {
    throw error instanceof Refusal ? error : new Refusal('invalid_input', `body: ${error.message}`);
  });
  const fields = uploadFieldsSchema.parse(Object.fromEntries(parts));
  const file = parts.get('file');
  if (!Buffer.isBuffer(file)) throw new Refusal('invalid_input', 'file: expected a JPEG file.');
  if (file.length > PHOTO_LIMITS.bytes) throw photoTooLarge();
  return { fields, file };
}
