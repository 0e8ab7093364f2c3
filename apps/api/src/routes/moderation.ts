import { moderationApi } from '@buddy/core';
import type { Api } from '../http/api';
import { decideProof } from '../services/proof-decisions';
import { listHandledProofs, listWaitingProofs } from '../services/proof-queue';
import { decideReport, undoDecision } from '../services/report-decisions';
import { listReports } from '../services/report-queue';

export function moderationRoutes({ context, handle }: Api): void {
  handle(moderationApi.reports, ({ viewer, query }) => listReports(context, viewer, query));
  handle(moderationApi.decideReport, ({ viewer, params, body }) =>
    decideReport(context, viewer, params.id, body),
  );
  handle(moderationApi.undo, ({ viewer, params }) => undoDecision(context, viewer, params.id));
  handle(moderationApi.proofs, ({ viewer, query }) =>
    (query.handled ? listHandledProofs : listWaitingProofs)(context, viewer, query),
  );
  handle(moderationApi.decideProof, ({ viewer, params, body }) =>
    decideProof(context, viewer, params.dogId, body),
  );
}
