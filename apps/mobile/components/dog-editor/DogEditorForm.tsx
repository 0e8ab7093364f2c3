import type { OwnDog } from '@buddy/core';

export function DogEditorForm(_props: { dog?: OwnDog; onSaved: (dog: OwnDog) => void }): null {
  return null;
}
