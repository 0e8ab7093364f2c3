import type { Api } from '../http/api';

export function oauthRoutes(_api: Api): void {}
