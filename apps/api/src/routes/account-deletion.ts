import { accountApi } from '@buddy/core';
import type { Api } from '../http/api';
import { deleteAccount } from '../services/account-deletion';

export function accountDeletionRoutes({ context, handle }: Api): void {
  handle(accountApi.remove, ({ viewer }) => deleteAccount(context, viewer.id));
}
