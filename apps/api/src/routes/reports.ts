import { reportsApi } from '@buddy/core';
import type { Api } from '../http/api';
import { sendReport } from '../services/reports';

export function reportRoutes({ context, handle }: Api): void {
  handle(reportsApi.send, ({ viewer, body }) => sendReport(context, viewer, body));
}
