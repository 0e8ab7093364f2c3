import { dogsApi, nearbyApi } from '@buddy/core';
import type { Api } from '../http/api';
import { readDogProfile } from '../services/dog-profile';
import { addDog, editDog, handInProof, listOwnDogs, removeDog } from '../services/dogs';
import { listNearby, summarizeNearby } from '../services/nearby';

export function dogRoutes({ context, handle }: Api): void {
  handle(dogsApi.mine, ({ viewer, query }) => listOwnDogs(context, viewer, query));
  handle(dogsApi.create, async ({ viewer, body }) => {
    const dog = await addDog(context, viewer, body);
    await context.welcome?.(viewer.id);
    return dog;
  });
  handle(dogsApi.update, ({ viewer, params, body }) => editDog(context, viewer, params.id, body));
  handle(dogsApi.remove, ({ viewer, params }) => removeDog(context, viewer, params.id));
  handle(dogsApi.attachProof, ({ viewer, params, body }) =>
    handInProof(context, viewer, params.id, body.objectKey),
  );
  handle(dogsApi.profile, ({ viewer, params }) => readDogProfile(context, viewer, params.id));
  handle(nearbyApi.list, ({ viewer, query }) => listNearby(context, viewer, query));
  handle(nearbyApi.summary, ({ viewer, query }) => summarizeNearby(context, viewer, query));
}
