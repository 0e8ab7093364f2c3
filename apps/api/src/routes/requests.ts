import { requestsApi } from '@buddy/core';
import type { Api } from '../http/api';
import { listRequests } from '../services/request-views';
import { answerRequest, sendRequest } from '../services/requests';

export function requestRoutes({ context, handle }: Api): void {
  handle(requestsApi.list, ({ viewer, query }) => listRequests(context, viewer, query));
  handle(requestsApi.send, ({ viewer, body }) => sendRequest(context, viewer, body));
  handle(requestsApi.accept, ({ viewer, params }) => answerRequest(context, viewer, params.id, 'accepted'));
  handle(requestsApi.decline, ({ viewer, params }) => answerRequest(context, viewer, params.id, 'declined'));
  handle(requestsApi.withdraw, ({ viewer, params }) =>
    answerRequest(context, viewer, params.id, 'withdrawn'),
  );
}
