import { z } from 'zod';
import { PAGE_LIMITS } from '../limits';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timeSchema = z.iso.datetime({ offset: true });

/** Made by the app, so that repeating a call whose reply was lost creates nothing twice. */
export const clientIdSchema = z.string().regex(/^[\w.:-]{1,64}$/);

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });

/** A number in a query string. Unlike `z.coerce`, it does not read a blank as zero. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string().trim().min(1)])
    .transform(Number)
    .pipe(schema);
}

/** A query parameter that may be left out, given once or repeated. */
export function repeatable<Value extends string>(
  schema: z.ZodType<Value, Value>,
  max: number,
): z.ZodType<Value[], Value[] | undefined> {
  return z.preprocess((given: Value[]) => [given].flat(), z.array(schema).max(max)).default([]);
}

export const pageQuerySchema = z.object({
  cursor: z.string().min(1).max(400).optional(),
  limit: queryNumber(z.int().min(1).max(PAGE_LIMITS.max)).default(PAGE_LIMITS.usual),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const ownerSchema = z.object({ id: idSchema, nickname: z.string() });
export type Owner = z.infer<typeof ownerSchema>;
