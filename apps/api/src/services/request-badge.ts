import type { Context, Viewer } from './context';

export async function countRequestsToAnswer(_context: Context, _viewer: Viewer): Promise<number> {
  return 0;
}
