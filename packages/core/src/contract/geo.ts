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

const placeSchema = pointSchema.extend({ name: z.string(), region: z.string() });
export type Place = z.infer<typeof placeSchema>;

export const PLACE_NAME_RADIUS_M = 3000;

/** West is greater than east when the box crosses the date line. */
export const boxSchema = z.object({
  south: queryNumber(latitudeSchema),
  west: queryNumber(longitudeSchema),
  north: queryNumber(latitudeSchema),
  east: queryNumber(longitudeSchema),
});
export type Box = z.output<typeof boxSchema>;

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
    summary: 'The best places by name, or the largest inside a box. There is one page',
    query: boxSchema
      .partial()
      .extend({ q: lineSchema(TEXT_LIMITS.placeName).optional(), limit: pageQuerySchema.shape.limit }),
    response: pageSchema(placeSchema),
  },
} as const satisfies Endpoints;
