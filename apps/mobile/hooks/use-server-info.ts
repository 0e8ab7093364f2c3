import { accountApi, type ServerInfo } from '@buddy/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { endpointQuery, KEEP_OFFLINE } from '@/lib/cache/queries';

export function useServerInfoQuery(): UseQueryResult<ServerInfo> {
  return useQuery({ ...endpointQuery(accountApi.serverInfo), ...KEEP_OFFLINE });
}

export function useServerInfo(): ServerInfo | undefined {
  return useServerInfoQuery().data;
}
