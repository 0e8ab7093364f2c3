export function MyDogsSection(): null {
  return null;
}
