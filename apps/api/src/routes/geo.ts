import type { Api } from '../http/api';

export function geoRoutes(_api: Api): void {}
