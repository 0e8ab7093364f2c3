export function HomePicker(_props: { onSaved: () => void }): null {
  return null;
}
