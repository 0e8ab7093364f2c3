import { ne, type SQL } from 'drizzle-orm';
import { dogs } from '../db/schema';
import type { Context, Viewer } from './context';

/** A moderator's own dogs are left to the others. Where there is no other, nobody else could ever check them. */
export function mayCheckProof({ settings }: Context, moderator: Viewer): SQL | undefined {
  return new Set(settings.MODERATOR_EMAILS).size > 1 ? ne(dogs.ownerId, moderator.id) : undefined;
}
