export function HomeAreaScreen(): null {
  return null;
}
