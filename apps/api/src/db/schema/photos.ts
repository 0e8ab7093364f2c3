import { sql } from 'drizzle-orm';
import { index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { dogs } from './dogs';
import { users } from './users';

export const photoKind = pgEnum('photo_kind', ['profile', 'proof']);

export const photos = pgTable(
  'photos',
  {
    objectKey: text().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null from the upload until a dog is saved with it. */
    dogId: uuid().references(() => dogs.id, { onDelete: 'cascade' }),
    clientId: text(),
    kind: photoKind().notNull(),
    order: integer().notNull().default(0),
    width: integer().notNull(),
    height: integer().notNull(),
    bytes: integer().notNull(),
    thumbhash: text().notNull(),
    createdAt: instant().notNull(),
  },
  (photo) => [
    unique('photos_client_id').on(photo.ownerId, photo.clientId),
    index('photos_by_dog').on(photo.dogId),
    index('photos_unattached')
      .on(photo.createdAt)
      .where(sql`${photo.dogId} is null`),
  ],
);

export type PhotoRow = typeof photos.$inferSelect;

/** Files to delete. A trigger lists each deleted photo here, so neither a cascade nor a crash leaves one behind. */
export const photoTrash = pgTable('photo_trash', {
  objectKey: text().primaryKey(),
  dueAt: instant().notNull(),
});
