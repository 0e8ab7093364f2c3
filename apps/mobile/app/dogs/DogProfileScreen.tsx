export function DogProfileScreen(): null {
  return null;
}
