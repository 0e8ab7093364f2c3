export interface RefreshButtonProps {
  onRefresh: () => void;
  refreshing: boolean;
}

/** On a phone the list is pulled down. */
export function RefreshButton(_props: RefreshButtonProps): null {
  return null;
}
