import type { Api } from '../http/api';

export function blockRoutes(_api: Api): void {}
