export function ProviderButtons(_props: { checkPledge: () => Promise<boolean> }): null {
  return null;
}
