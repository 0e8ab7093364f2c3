import type { DogProfile } from '@buddy/core';

export function HelloButton(_props: { dog: DogProfile }): null {
  return null;
}
