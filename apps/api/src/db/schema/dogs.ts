import {
  DOG_SEXES,
  DOG_SIZES,
  PROOF_STATUSES,
  WALK_LENGTHS,
  WALK_PACES,
  type Personality,
  type PhotoRef,
} from '@buddy/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { users, userStatus } from './users';

export const dogSize = pgEnum('dog_size', DOG_SIZES);
export const dogSex = pgEnum('dog_sex', DOG_SEXES);
export const walkPace = pgEnum('walk_pace', WALK_PACES);
export const walkLength = pgEnum('walk_length', WALK_LENGTHS);
export const proofStatus = pgEnum('proof_status', PROOF_STATUSES);

export const dogs = pgTable(
  'dogs',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid().notNull(),
    /** The owner's home and status. The foreign key keeps both copies current, so Nearby needs no join. */
    cell: bigint({ mode: 'number' }).notNull(),
    ownerStatus: userStatus().notNull().default('active'),
    clientId: text(),
    name: text().notNull(),
    /** The first photo, copied here so that no list has to look for it. */
    mainPhoto: json().$type<PhotoRef>().notNull(),
    size: dogSize().notNull(),
    birthYear: integer().notNull(),
    sex: dogSex().notNull(),
    neutered: boolean().notNull(),
    walkPace: walkPace().notNull(),
    walkLength: walkLength().notNull(),
    tags: text().array().notNull(),
    tagKeys: text().array().notNull(),
    proofStatus: proofStatus().notNull().default('none'),
    /** When the status last changed: the place in the queue while pending, then the day it was checked. */
    proofChangedAt: instant(),
    proofNote: text().notNull().default(''),
    hidden: boolean().notNull().default(false),
    hiddenNote: text().notNull().default(''),
    personality: text().array().$type<Personality[]>().notNull(),
    personalityNote: text().notNull(),
    walkPreference: text().notNull(),
    cautions: text().notNull(),
    firstMeetMemo: text().notNull(),
    createdAt: instant().notNull(),
  },
  (dog) => [
    foreignKey({
      name: 'dogs_follow_owner',
      columns: [dog.ownerId, dog.cell, dog.ownerStatus],
      foreignColumns: [users.id, users.homeCell, users.status],
    })
      .onUpdate('cascade')
      .onDelete('cascade'),
    unique('dogs_client_id').on(dog.ownerId, dog.clientId),
    index('dogs_awaiting_check')
      .on(dog.proofChangedAt, dog.id)
      .where(sql`${dog.proofStatus} = 'pending'`),
  ],
);

export type DogRow = typeof dogs.$inferSelect;

/**
 * What Nearby reads, kept by a trigger: each dog once under the hash 0, and once under each tag's. The
 * trigger and the covering index are written by hand in the migrations, since Drizzle can declare neither.
 */
export const listings = pgTable('listings', {
  tagHash: bigint({ mode: 'bigint' }).notNull(),
  cell: bigint({ mode: 'number' }).notNull(),
  id: uuid().notNull(),
  size: dogSize().notNull(),
  walkPace: walkPace().notNull(),
  walkLength: walkLength().notNull(),
  hidden: boolean().notNull(),
  ownerStatus: userStatus().notNull(),
  ownerId: uuid().notNull(),
  tags: text().array().notNull(),
  /** A `ListedCard`, already written as JSON. */
  card: text().notNull(),
});
