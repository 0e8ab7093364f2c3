import { z } from 'zod';
import { DOG_LIMITS } from '../limits';
import { tagSchema } from '../tags';
import { idSchema, pageQuerySchema, pageSchema, repeatable } from './common';
import { DOG_SIZES, dogRefSchema, WALK_LENGTHS, WALK_PACES } from './dogs';
import type { Endpoints } from './endpoint';

/** A dog passes with any of the sizes, paces and lengths, and all of the tags. */
const nearbyFiltersSchema = z.object({
  size: repeatable(z.enum(DOG_SIZES), DOG_SIZES.length),
  pace: repeatable(z.enum(WALK_PACES), WALK_PACES.length),
  length: repeatable(z.enum(WALK_LENGTHS), WALK_LENGTHS.length),
  tag: repeatable(tagSchema, DOG_LIMITS.tags),
});
export type NearbyFilters = z.output<typeof nearbyFiltersSchema>;

const nearbyDogSchema = dogRefSchema.extend({
  ownerId: idSchema,
  size: z.enum(DOG_SIZES),
  birthYear: z.int(),
  distanceKm: z.number(),
  tags: z.array(z.string()),
  verified: z.boolean(),
});
export type NearbyDog = z.infer<typeof nearbyDogSchema>;

const nearbySummarySchema = z.object({
  count: z.int(),
  tags: z.array(z.object({ tag: z.string(), count: z.int() })),
});
export type NearbySummary = z.infer<typeof nearbySummarySchema>;

export const nearbyApi = {
  list: {
    method: 'GET',
    path: '/dogs/nearby',
    summary: 'Dogs within 3 km, nearest first',
    query: nearbyFiltersSchema.extend(pageQuerySchema.shape),
    response: pageSchema(nearbyDogSchema),
  },
  summary: {
    method: 'GET',
    path: '/dogs/nearby/summary',
    summary: 'How many dogs pass the filters and their commonest tags, over the nearest 1,000',
    query: nearbyFiltersSchema,
    response: nearbySummarySchema,
  },
} as const satisfies Endpoints;
