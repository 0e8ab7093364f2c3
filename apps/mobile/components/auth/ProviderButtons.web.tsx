/** Apple and Google sign-in are for phones. The same account opens in a browser with an emailed code. */
export function ProviderButtons(): null {
  return null;
}
