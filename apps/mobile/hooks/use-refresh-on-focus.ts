import type { Endpoint } from '@buddy/core';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { keyOf } from '@/lib/cache/queries';

/** Tabs stay mounted, so coming back to one would otherwise never read its stale lists again. */
export function useRefreshOnFocus(endpoint: Endpoint): void {
  const client = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const stale = { queryKey: keyOf(endpoint), type: 'active', stale: true } as const;
      void client.refetchQueries(stale, { cancelRefetch: false });
    }, [client, endpoint]),
  );
}
