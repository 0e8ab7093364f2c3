import { accountApi, type Badges } from '@buddy/core';
import { useQuery } from '@tanstack/react-query';
import { endpointQuery, KEEP_OFFLINE } from '@/lib/cache/queries';

const NOTHING_NEW: Badges = { requests: 0, messages: 0, notices: 0 };

export function useBadges(): Badges {
  return useQuery({ ...endpointQuery(accountApi.badges), ...KEEP_OFFLINE }).data ?? NOTHING_NEW;
}
