export function DogEditorScreen(): null {
  return null;
}
