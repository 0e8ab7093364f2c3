import { z } from 'zod';
import { clientIdSchema } from './common';
import type { Endpoints } from './endpoint';

export const objectKeySchema = z.string().regex(/^[\w-]{16,64}$/);
const photoKindSchema = z.enum(['profile', 'proof']);
export type PhotoKind = z.infer<typeof photoKindSchema>;

/** Enough to show a photo: where it is, and a blurred stand-in while it loads. */
export const photoRefSchema = z.object({ objectKey: z.string(), thumbhash: z.string() });
export type PhotoRef = z.infer<typeof photoRefSchema>;

export const photoSchema = photoRefSchema.extend({ width: z.int(), height: z.int(), bytes: z.int() });
export type Photo = z.infer<typeof photoSchema>;

/** The multipart fields that come before `file`. */
export const uploadFieldsSchema = z.object({ kind: photoKindSchema, clientId: clientIdSchema.optional() });
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const photosApi = {
  upload: {
    method: 'POST',
    path: '/photos',
    summary: 'Upload an optimized JPEG as multipart: kind, clientId, then file',
    response: photoSchema,
  },
  download: {
    method: 'GET',
    path: '/photos/:key',
    summary: 'The JPEG, or its square thumbnail with size=card',
    params: z.object({ key: objectKeySchema }),
    query: z.object({ size: z.literal('card').optional() }),
  },
} as const satisfies Endpoints;
