import type { Api } from '../http/api';

export function reportRoutes(_api: Api): void {}
