export function WalksScreen(): null {
  return null;
}
