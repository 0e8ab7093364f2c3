import { SOCKET_PATH } from '@buddy/core';
import { currentToken, reportRejection } from '@/lib/api/credentials';
import { SERVER_URL } from '@/lib/api/server-url';
import { ChatLink } from './link';

/** The app's one socket. `useLiveUpdates` opens and closes it. */
export const serverLink = new ChatLink({
  openSocket: () => new WebSocket(SERVER_URL.replace(/^http/, 'ws') + SOCKET_PATH),
  token: currentToken,
  onRejected: reportRejection,
});
