import { accountApi, snapToGrid, type Point } from '@buddy/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '@/lib/api/client';
import { forgetNeighbourhood } from '@/lib/cache/forget';
import { keyOf } from '@/lib/cache/queries';
import { takeHomeFix, type FixFailure } from '@/lib/location/home-fix';

interface HomeChoice {
  /** Present while the owner picks on the map, with the reason if a fix led there. */
  map: { failure?: FixFailure; near?: Point } | null;
  locating: boolean;
  saving: boolean;
  failure: Error | null;
  locate: () => void;
  openMap: () => void;
  closeMap: () => void;
  save: (point: Point) => void;
}

export function useHomeChoice(onSaved: () => void): HomeChoice {
  const client = useQueryClient();
  const [map, setMap] = useState<HomeChoice['map']>(null);
  const fix = useMutation({ mutationFn: takeHomeFix });
  const home = useMutation({
    mutationFn: (point: Point) => api(accountApi.setHome, { body: snapToGrid(point) }),
    onSuccess(account) {
      client.setQueryData(keyOf(accountApi.read), account);
      forgetNeighbourhood(client);
      onSaved();
    },
  });

  function show(next: HomeChoice['map']): void {
    // A fix that is still on its way must not move the home once the owner has turned to the map.
    fix.reset();
    home.reset();
    setMap(next);
  }

  return {
    map,
    locating: fix.isPending,
    saving: home.isPending,
    failure: home.error,
    locate: () =>
      fix.mutate(undefined, {
        onSuccess: (found) => ('home' in found ? home.mutate(found.home) : show(found)),
      }),
    openMap: () => show({}),
    closeMap: () => show(null),
    save: home.mutate,
  };
}
