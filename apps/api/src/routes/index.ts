import type { Api } from '../http/api';
import { accountRoutes } from './account';
import { accountDeletionRoutes } from './account-deletion';
import { blockRoutes } from './blocks';
import { chatRoutes } from './chat';
import { dogRoutes } from './dogs';
import { geoRoutes } from './geo';
import { moderationRoutes } from './moderation';
import { noticeRoutes } from './notices';
import { oauthRoutes } from './oauth';
import { photoRoutes } from './photos';
import { reportRoutes } from './reports';
import { requestRoutes } from './requests';
import { signInRoutes } from './sign-in';
import { statusRoutes } from './status';

/** Each is registered in a Fastify scope of its own, and starts its own jobs. */
export const FEATURES: ((api: Api) => void | Promise<void>)[] = [
  accountRoutes,
  accountDeletionRoutes,
  blockRoutes,
  chatRoutes,
  dogRoutes,
  geoRoutes,
  moderationRoutes,
  noticeRoutes,
  oauthRoutes,
  photoRoutes,
  reportRoutes,
  requestRoutes,
  signInRoutes,
  statusRoutes,
];
