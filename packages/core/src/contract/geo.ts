import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { lineSchema } from '../text';
import {
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  pageSchema,
  pointSchema,
  queryNumber,
} from './common';
import type { Endpoints } from './endpoint';

export const placeSchema = pointSchema.extend({ name: z.string(), region: z.string() });
export type Place = z.infer<typeof placeSchema>;

export const geoApi = {
  reverse: {
    method: 'GET',
    path: '/geo/reverse',
    summary: 'The nearest named place within 3 km',
    query: z.object({ lat: queryNumber(latitudeSchema), lng: queryNumber(longitudeSchema) }),
    response: z.object({ placeName: z.string().nullable() }),
  },
  places: {
    method: 'GET',
    path: '/geo/places',
    summary: 'Places by name, or inside a box',
    query: pageQuerySchema.extend({
      q: lineSchema(TEXT_LIMITS.placeName).optional(),
      south: queryNumber(latitudeSchema).optional(),
      west: queryNumber(longitudeSchema).optional(),
      north: queryNumber(latitudeSchema).optional(),
      east: queryNumber(longitudeSchema).optional(),
    }),
    response: pageSchema(placeSchema),
  },
} as const satisfies Endpoints;
