import { dogsApi, moderationApi, reportsApi, type ReportDecision, type ReportInput } from '@buddy/core';
import type { Client } from './client';
import { makeJpeg } from './factories';

export function report(from: Client, target: { id: string }, changes: Partial<ReportInput> = {}) {
  return from.call(reportsApi.send, { body: { targetUserId: target.id, reason: 'other', ...changes } });
}

export function decide(
  moderator: Client,
  { id }: { id: string },
  action: ReportDecision['action'],
  note?: string,
) {
  return moderator.call(moderationApi.decideReport, { params: { id }, body: { action, note } });
}

export function undo(moderator: Client, { id }: { id: string }) {
  return moderator.call(moderationApi.undo, { params: { id } });
}

export async function queuedReports(moderator: Client, handled = false) {
  return (await moderator.call(moderationApi.reports, { query: { handled } })).items;
}

/** Gives the key of the proof, which is then pending. */
export async function handInProof(owner: Client & { dog: { id: string } }, jpeg?: Buffer) {
  const { objectKey } = await owner.upload(jpeg ?? (await makeJpeg()), { kind: 'proof' });
  await owner.call(dogsApi.attachProof, { params: { id: owner.dog.id }, body: { objectKey } });
  return objectKey;
}
