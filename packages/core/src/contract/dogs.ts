import { z } from 'zod';
import { DOG_LIMITS, TEXT_LIMITS } from '../limits';
import { distinctTags, tagSchema } from '../tags';
import { lineSchema, paragraphSchema } from '../text';
import {
  clientIdSchema,
  idParamsSchema,
  idSchema,
  ownerSchema,
  pageQuerySchema,
  pageSchema,
  timeSchema,
} from './common';
import type { Endpoints } from './endpoint';
import { objectKeySchema, photoRefSchema, photoSchema } from './photos';

export const DOG_SIZES = ['small', 'medium', 'large'] as const;
export const DOG_SEXES = ['m', 'f'] as const;
export const WALK_PACES = ['slow', 'normal', 'fast'] as const;
export const WALK_LENGTHS = ['short', 'medium', 'long'] as const;
export const PROOF_STATUSES = ['none', 'pending', 'verified', 'rejected'] as const;
export const PERSONALITIES = [
  'friendly',
  'playful',
  'calm',
  'energetic',
  'curious',
  'independent',
  'shy',
  'nervous',
  'reactive',
  'needsSpace',
] as const;

export type DogSize = (typeof DOG_SIZES)[number];
export type ProofStatus = (typeof PROOF_STATUSES)[number];
export type Personality = (typeof PERSONALITIES)[number];

const EARLIEST_TIME_ZONE_MS = 14 * 60 * 60 * 1000;

/** The years a living dog can have been born in. A new year counts once it has begun anywhere on Earth. */
export function birthYearRange(now: number = Date.now()): { min: number; max: number } {
  const max = new Date(now + EARLIEST_TIME_ZONE_MS).getUTCFullYear();
  return { min: max - DOG_LIMITS.oldestYears, max };
}

const birthYearSchema = z.int().check(({ value: input, issues }) => {
  const { min, max } = birthYearRange();
  if (input < min) issues.push({ code: 'too_small', origin: 'number', minimum: min, inclusive: true, input });
  if (input > max) issues.push({ code: 'too_big', origin: 'number', maximum: max, inclusive: true, input });
});

function distinct<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

export const dogInputSchema = z.object({
  name: lineSchema(TEXT_LIMITS.dogName),
  size: z.enum(DOG_SIZES),
  birthYear: birthYearSchema,
  sex: z.enum(DOG_SEXES),
  neutered: z.boolean(),
  photoKeys: z.array(objectKeySchema).overwrite(distinct).min(1).max(DOG_LIMITS.photos),
  walkPace: z.enum(WALK_PACES),
  walkLength: z.enum(WALK_LENGTHS),
  personality: z.array(z.enum(PERSONALITIES)).overwrite(distinct).default([]),
  personalityNote: paragraphSchema(TEXT_LIMITS.personalityNote).default(''),
  walkPreference: paragraphSchema(TEXT_LIMITS.walkPreference).default(''),
  tags: z.array(tagSchema).overwrite(distinctTags).max(DOG_LIMITS.tags).default([]),
  cautions: paragraphSchema(TEXT_LIMITS.cautions).default(''),
  firstMeetMemo: paragraphSchema(TEXT_LIMITS.firstMeetMemo).default(''),
});
export type DogInput = z.output<typeof dogInputSchema>;

/** A dog as it is named beside a notice, a request or a chat. */
export const dogRefSchema = z.object({ id: idSchema, name: z.string(), photo: photoRefSchema });
export type DogRef = z.infer<typeof dogRefSchema>;

export const dogFactsSchema = z.object({
  id: idSchema,
  name: z.string(),
  size: z.enum(DOG_SIZES),
  birthYear: z.int(),
  sex: z.enum(DOG_SEXES),
  neutered: z.boolean(),
  photos: z.array(photoSchema),
  personality: z.array(z.enum(PERSONALITIES)),
  personalityNote: z.string(),
  walkPace: z.enum(WALK_PACES),
  walkLength: z.enum(WALK_LENGTHS),
  walkPreference: z.string(),
  tags: z.array(z.string()),
  cautions: z.string(),
  firstMeetMemo: z.string(),
});

/** A dog as its owner sees it. */
const ownDogSchema = dogFactsSchema.extend({
  ownerId: idSchema,
  proofStatus: z.enum(PROOF_STATUSES),
  proof: photoSchema.nullable(),
  /** The moderator's note on a rejected proof. */
  proofNote: z.string(),
  hidden: z.boolean(),
  /** The moderator's note on a hidden dog. */
  hiddenNote: z.string(),
  createdAt: timeSchema,
});
export type OwnDog = z.infer<typeof ownDogSchema>;

/** Where the viewer stands with a dog's owner. */
const standingSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('own') }),
  z.object({ state: z.literal('none') }),
  z.object({ state: z.literal('sent'), requestId: idSchema }),
  z.object({ state: z.literal('received'), requestId: idSchema }),
  z.object({ state: z.literal('friends'), conversationId: idSchema }),
  z.object({ state: z.literal('waiting'), until: timeSchema }),
]);
export type Standing = z.infer<typeof standingSchema>;

/** A dog as neighbours see it. */
const dogProfileSchema = dogFactsSchema.extend({
  distanceKm: z.number().nullable(),
  verified: z.boolean(),
  verifiedAt: timeSchema.nullable(),
  owner: ownerSchema,
  otherDogs: z.array(dogRefSchema),
  standing: standingSchema,
});
export type DogProfile = z.infer<typeof dogProfileSchema>;

export const dogsApi = {
  mine: {
    method: 'GET',
    path: '/me/dogs',
    summary: 'My dogs, oldest first',
    query: pageQuerySchema,
    response: pageSchema(ownDogSchema),
  },
  create: {
    method: 'POST',
    path: '/dogs',
    summary: 'Add a dog',
    body: dogInputSchema.extend({ clientId: clientIdSchema.optional() }),
    response: ownDogSchema,
  },
  update: {
    method: 'PUT',
    path: '/dogs/:id',
    summary: 'Replace a dog’s profile',
    params: idParamsSchema,
    body: dogInputSchema,
    response: ownDogSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/dogs/:id',
    summary: 'Delete a dog, with its photos and notices',
    params: idParamsSchema,
    response: ownDogSchema,
  },
  attachProof: {
    method: 'PUT',
    path: '/dogs/:id/proof',
    summary: 'Hand in a vaccination proof',
    params: idParamsSchema,
    body: z.object({ objectKey: objectKeySchema }),
    response: ownDogSchema,
  },
  profile: {
    method: 'GET',
    path: '/dogs/:id',
    summary: 'A dog’s page',
    params: idParamsSchema,
    response: dogProfileSchema,
  },
} as const satisfies Endpoints;
