import type { ProofDecision } from '@buddy/core';
import { and, eq } from 'drizzle-orm';
import { dogs } from '../db/schema';
import { notFound, Refusal } from '../lib/refusal';
import { inTransaction, type Context, type Viewer } from './context';
import { photosOfDogs } from './dog-photos';
import { recordAction } from './moderation-history';
import { mayCheckProof } from './own-proofs';

export function decideProof(
  context: Context,
  moderator: Viewer,
  dogId: string,
  { action, note, objectKey, dog: compared }: ProofDecision,
): Promise<void> {
  return inTransaction(context, async (context) => {
    const { db, clock } = context;
    const [dog] = await db
      .select()
      .from(dogs)
      .where(and(eq(dogs.id, dogId), mayCheckProof(context, moderator)))
      .for('no key update');
    const proof = (await photosOfDogs(context, [dogId])).find(({ kind }) => kind === 'proof');
    if (!dog || !proof) throw notFound('proof');

    const anotherDog = compared && (compared.name !== dog.name || compared.birthYear !== dog.birthYear);
    if (proof.objectKey !== objectKey || anotherDog) {
      throw new Refusal(
        'proof_changed',
        'The proof or the dog’s details have changed. Please look at it again.',
      );
    }
    if (dog.proofStatus !== 'pending')
      throw new Refusal('already_handled', 'This proof has already been checked.');

    const approved = action === 'approve';
    await db
      .update(dogs)
      .set({
        proofStatus: approved ? 'verified' : 'rejected',
        proofChangedAt: clock.now(),
        proofNote: approved ? '' : note,
      })
      .where(eq(dogs.id, dogId));
    await recordAction(context, moderator, { dogId, objectKey, action, note });
  });
}
