import { dogsApi, type DogInput, type OwnDog } from '@buddy/core';
import { api } from '@/lib/api/client';
import { differs } from './dog-form';

export interface DogSubmission {
  /** Left out for a new dog. */
  dogId?: string;
  clientId: string;
  input: DogInput;
  proofKey?: string;
}

function update(id: string, body: DogInput): Promise<OwnDog> {
  return api(dogsApi.update, { params: { id }, body });
}

async function create(clientId: string, input: DogInput): Promise<OwnDog> {
  const dog = await api(dogsApi.create, { body: { ...input, clientId } });
  // After a lost reply the server returns the dog as it was first sent, without what was changed since.
  const stored = { ...dog, photoKeys: dog.photos.map(({ objectKey }) => objectKey) };
  return differs(input, stored) ? update(dog.id, input) : dog;
}

/** Saves a dog and then its proof. If either step fails, the whole can safely be repeated. */
export async function submitDog({ dogId, clientId, input, proofKey }: DogSubmission): Promise<OwnDog> {
  const dog = await (dogId ? update(dogId, input) : create(clientId, input));
  return proofKey ? api(dogsApi.attachProof, { params: { id: dog.id }, body: { objectKey: proofKey } }) : dog;
}
