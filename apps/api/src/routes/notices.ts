import type { Api } from '../http/api';

export function noticeRoutes(_api: Api): void {}
