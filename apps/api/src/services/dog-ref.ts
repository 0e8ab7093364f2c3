import { dogs } from '../db/schema';

/** Selects a `DogRef`. Under a key of its own in a left join, it is null when there is no dog. */
export const DOG_REF = { id: dogs.id, name: dogs.name, photo: dogs.mainPhoto };
