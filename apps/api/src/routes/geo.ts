import { boxSchema, geoApi } from '@buddy/core';
import type { Api } from '../http/api';
import { placeNameNear, placesInBox, placesNamed } from '../lib/gazetteer';
import { gazetteerIndex } from '../lib/gazetteer-index';
import { Refusal } from '../lib/refusal';

export function geoRoutes({ handle }: Api): void {
  // Now, as building it later would hold up every call and socket.
  gazetteerIndex();
  handle(geoApi.reverse, async ({ query }) => ({ placeName: placeNameNear(query) }));
  handle(geoApi.places, async ({ query: { q, limit, ...edges } }) => {
    if (q !== undefined) return { items: placesNamed(q, limit), nextCursor: null };
    const { data: box } = boxSchema.safeParse(edges);
    if (!box) throw new Refusal('invalid_input', 'q: give a name, or all of south, west, north and east.');
    if (box.south > box.north) throw new Refusal('invalid_input', 'south: it cannot be above north.');
    return { items: placesInBox(box, limit), nextCursor: null };
  });
}
