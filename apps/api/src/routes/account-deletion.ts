import type { Api } from '../http/api';

export function accountDeletionRoutes(_api: Api): void {}
