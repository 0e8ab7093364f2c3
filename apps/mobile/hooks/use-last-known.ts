import { useState } from 'react';

/** The item with this id, or what it last was once it has gone. */
export function useLastKnown<Item extends { id: string }>(
  id: string | undefined,
  item: Item | null | undefined,
): Item | undefined {
  const [known, setKnown] = useState(item);
  if (item && item !== known) setKnown(item);
  return known && known.id === id ? known : undefined;
}
