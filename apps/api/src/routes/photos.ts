import { photosApi } from '@buddy/core';
import type { Api } from '../http/api';
import { acceptUploads, readUpload } from '../http/upload';
import { HOUR_MS } from '../lib/clock';
import { deleteUnattachedPhotos } from '../services/photo-files';
import { kindOfVisiblePhoto, readPhoto, uploadPhoto } from '../services/photos';

export async function photoRoutes({ app, context, handle }: Api): Promise<void> {
  await acceptUploads(app);
  context.jobs.every('delete unattached photos', HOUR_MS, () => deleteUnattachedPhotos(context));

  handle(photosApi.upload, async ({ viewer, request }) => {
    const { fields, file } = await readUpload(request);
    return uploadPhoto(context, viewer, fields, file);
  });

  handle(photosApi.download, async ({ viewer, params: { key }, query: { size }, request, reply }) => {
    if ((await kindOfVisiblePhoto(context, viewer, key)) === 'profile') {
      // A cached copy is checked on every use, so a block or a hiding reaches it. A proof is never cached.
      const etag = `"${key}-${size ?? 'full'}"`;
      reply.headers({ etag, 'cache-control': 'private, no-cache' });
      if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
    }
    const jpeg = await readPhoto(context, key, size);
    return reply.code(200).type('image/jpeg').send(jpeg);
  });
}
