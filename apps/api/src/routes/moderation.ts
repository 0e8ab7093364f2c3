import type { Api } from '../http/api';

export function moderationRoutes(_api: Api): void {}
