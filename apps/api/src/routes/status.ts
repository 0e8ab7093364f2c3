import { accountApi } from '@buddy/core';
import { sql } from 'drizzle-orm';
import type { Api } from '../http/api';

export function statusRoutes({ context, handle }: Api): void {
  const { settings } = context;

  handle(accountApi.health, async () => {
    await context.db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });

  handle(accountApi.serverInfo, () => ({
    codeDelivery: context.standIn
      ? ('demo' as const)
      : settings.SMTP_URL
        ? ('email' as const)
        : ('terminal' as const),
    contactEmail: settings.CONTACT_EMAIL ?? null,
    mapboxToken: settings.MAPBOX_TOKEN ?? null,
    appleSignIn: settings.APPLE_CLIENT_ID !== undefined,
    googleSignIn: settings.GOOGLE_CLIENT_IDS.length > 0,
  }));
}
