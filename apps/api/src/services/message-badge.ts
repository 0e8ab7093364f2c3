import type { Context, Viewer } from './context';

export async function countUnreadMessages(_context: Context, _viewer: Viewer): Promise<number> {
  return 0;
}
