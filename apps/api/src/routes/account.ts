import { accountApi } from '@buddy/core';
import type { Api } from '../http/api';
import { changeAccount, readAccount, setHome } from '../services/accounts';
import { countUnreadMessages } from '../services/message-badge';
import { countNewNotices } from '../services/notice-badge';
import { countRequestsToAnswer } from '../services/request-badge';

export function accountRoutes({ context, handle }: Api): void {
  handle(accountApi.read, ({ viewer }) => readAccount(context, viewer));
  handle(accountApi.change, ({ viewer, body }) => changeAccount(context, viewer, body));
  handle(accountApi.setHome, async ({ viewer, body }) => {
    const account = await setHome(context, viewer, body);
    await context.welcome?.(viewer.id);
    return account;
  });
  handle(accountApi.badges, async ({ viewer }) => {
    const [requests, messages, notices] = await Promise.all([
      countRequestsToAnswer(context, viewer),
      countUnreadMessages(context, viewer),
      countNewNotices(context, viewer),
    ]);
    return { requests, messages, notices };
  });
}
