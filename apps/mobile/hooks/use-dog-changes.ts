import { dogsApi, type OwnDog } from '@buddy/core';
import { useMutation, useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { failedWith } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';
import { forgetDog } from '@/lib/cache/forget';
import { keyOf, listItems, type Pages } from '@/lib/cache/queries';
import { submitDog, type DogSubmission } from '@/lib/dogs/submit-dog';

const MY_DOGS = { queryKey: keyOf(dogsApi.mine) };

function listDog(client: QueryClient, dog: OwnDog): void {
  client.setQueriesData<Pages<OwnDog>>(MY_DOGS, (list) => {
    if (!list) return undefined;
    const items = [...new Map([...listItems(list), dog].map((item) => [item.id, item])).values()];
    return { pages: [{ items, nextCursor: null }], pageParams: [undefined] };
  });
}

/** A dog's name and photo also show in notices and chats, so a change has everything read again. */
export function useSaveDog(): UseMutationResult<OwnDog, Error, DogSubmission> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: submitDog,
    onSuccess(dog) {
      listDog(client, dog);
      void client.invalidateQueries();
    },
    // Part of it may have been saved.
    onError: () => void client.invalidateQueries(MY_DOGS),
  });
}

export function useDogRemoval(): UseMutationResult<void, Error, string> {
  const client = useQueryClient();
  return useMutation({
    async mutationFn(id) {
      await api(dogsApi.remove, { params: { id } }).catch((error: unknown) => {
        // An earlier try went through, and only its reply was lost.
        if (!failedWith(error, 'not_found')) throw error;
      });
    },
    onSuccess(_, id) {
      forgetDog(client, id);
      void client.invalidateQueries();
    },
  });
}
