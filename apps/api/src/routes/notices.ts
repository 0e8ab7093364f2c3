import { noticesApi } from '@buddy/core';
import type { Api } from '../http/api';
import { HOUR_MS } from '../lib/clock';
import { markNoticesSeen } from '../services/notice-badge';
import { listNotices, readNotice } from '../services/notice-lists';
import { deleteOldNotices, deletePastNotice, deletePastNotices } from '../services/notice-removal';
import { cancelNotice, editNotice, postNotice } from '../services/notices';

export function noticeRoutes({ context, handle }: Api): void {
  handle(noticesApi.list, ({ viewer, query }) => listNotices(context, viewer, query));
  handle(noticesApi.read, ({ viewer, params }) => readNotice(context, viewer, params.id));
  handle(noticesApi.markSeen, ({ viewer }) => markNoticesSeen(context, viewer));
  handle(noticesApi.create, ({ viewer, body }) => postNotice(context, viewer, body));
  handle(noticesApi.update, ({ viewer, params, body }) => editNotice(context, viewer, params.id, body));
  handle(noticesApi.cancel, ({ viewer, params }) => cancelNotice(context, viewer, params.id));
  handle(noticesApi.remove, ({ viewer, params }) => deletePastNotice(context, viewer, params.id));
  handle(noticesApi.removePast, ({ viewer }) => deletePastNotices(context, viewer));
  context.jobs.every('delete old notices', HOUR_MS, () => deleteOldNotices(context));
}
