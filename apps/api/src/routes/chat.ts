import type { Api } from '../http/api';

export function chatRoutes(_api: Api): void {}
