import { accountApi, type ServerInfo } from '@buddy/core';
import { useQuery } from '@tanstack/react-query';
import { endpointQuery, KEEP_OFFLINE } from '@/lib/cache/queries';

export function useServerInfo(): ServerInfo | undefined {
  return useQuery({ ...endpointQuery(accountApi.serverInfo), ...KEEP_OFFLINE }).data;
}
