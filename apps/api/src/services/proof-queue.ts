import type { Page, PageQuery, QueuedProof } from '@buddy/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { dogs, moderationActions, photos, users } from '../db/schema';
import type { Context, Viewer } from './context';
import { DOG_REF } from './dog-ref';
import { toRecordedAction } from './moderation-history';
import { mayCheckProof } from './own-proofs';
import { openPager } from './paging';
import { toPhoto } from './photos';

type Position = [at: string, id: string];

const moderator = alias(users, 'moderator');

/** What a proof is compared with. */
const CLAIM = {
  dog: { ...DOG_REF, birthYear: dogs.birthYear, sex: dogs.sex, size: dogs.size },
  owner: { id: users.id, nickname: sql<string>`coalesce(${users.nickname}, '')` },
  proof: photos,
};

export async function listWaitingProofs(
  context: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<QueuedProof>> {
  const { after, rowLimit, page } = openPager<Position>(context, viewer, 'waiting proofs', query);
  const rows = await context.db
    .select({ ...CLAIM, since: sql`${dogs.proofChangedAt}`.mapWith(dogs.createdAt) })
    .from(dogs)
    .innerJoin(users, and(eq(users.id, dogs.ownerId), eq(users.status, 'active')))
    .innerJoin(photos, and(eq(photos.dogId, dogs.id), eq(photos.kind, 'proof')))
    .where(
      and(
        sql`${dogs.proofStatus} = 'pending'`,
        mayCheckProof(context, viewer),
        after && sql`(${dogs.proofChangedAt}, ${dogs.id}) > ${after}`,
      ),
    )
    .orderBy(dogs.proofChangedAt, dogs.id)
    .limit(rowLimit);
  return page(
    rows,
    ({ since, dog }) => [since.toISOString(), dog.id],
    ({ since, dog, owner, proof }) => ({
      id: dog.id,
      dog,
      owner,
      proof: toPhoto(proof),
      createdAt: since.toISOString(),
      history: [],
    }),
  );
}

export async function listHandledProofs(
  context: Context,
  viewer: Viewer,
  query: PageQuery,
): Promise<Page<QueuedProof>> {
  const { after, rowLimit, page } = openPager<Position>(context, viewer, 'handled proofs', query);
  const { id, createdAt, dogId, objectKey, moderatorId } = moderationActions;
  const rows = await context.db
    .select({ ...CLAIM, action: moderationActions, email: moderator.email })
    .from(moderationActions)
    .innerJoin(dogs, eq(dogs.id, dogId))
    .innerJoin(users, eq(users.id, dogs.ownerId))
    .leftJoin(photos, eq(photos.objectKey, objectKey))
    .leftJoin(moderator, eq(moderator.id, moderatorId))
    .where(after && sql`(${createdAt}, ${id}) < ${after}`)
    .orderBy(desc(createdAt), desc(id))
    .limit(rowLimit);
  return page(
    rows,
    ({ action }) => [action.createdAt.toISOString(), action.id],
    ({ action, email, dog, owner, proof }) => ({
      id: action.id,
      dog,
      owner,
      proof: proof && toPhoto(proof),
      createdAt: action.createdAt.toISOString(),
      history: [toRecordedAction(action, email)],
    }),
  );
}
