import type { Api } from '../http/api';

export function requestRoutes(_api: Api): void {}
