import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { sql } from 'drizzle-orm';
import { startServer, type RunningServer } from '../../api/src/start';
import { onboard, signedInStorage, type Owner, type OwnerOptions } from './owners';

export { HOME, pointAt } from '../../api/src/testing/factories';
export { expect };
export const MODERATOR_EMAIL = 'moderator@example.com';

interface OpenOptions extends BrowserContextOptions {
  /** The address below /app/. */
  at?: string;
  /** Runs before the app loads, to set up routes or a clock. */
  before?: (page: Page) => Promise<unknown>;
}

interface TestFixtures {
  server: RunningServer;
  addOwner: (options?: OwnerOptions) => Promise<Owner>;
  /** Opens the app in a browser of its own, signed in as this owner or as nobody. */
  openAs: (owner: { id: string; token: string } | null, options?: OpenOptions) => Promise<Page>;
}

export const test = base.extend<TestFixtures, { workerServer: RunningServer }>({
  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const env = {
        PORT: '0',
        LOG_LEVEL: 'error',
        MODERATOR_EMAILS: MODERATOR_EMAIL,
        CONTACT_EMAIL: 'help@example.com',
      };
      const server = await startServer({ mode: 'empty-demo', env });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  async server({ workerServer }, use) {
    const { db, clock } = workerServer.context;
    await db.execute(sql`truncate users, conversations, reports, sign_in_codes, allowances cascade`);
    clock.reset();
    await use(workerServer);
  },

  addOwner: ({ server }, use) => use((options) => onboard(server.url, options)),

  async openAs({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await use(async (owner, { at = '', before, ...options } = {}) => {
      const storageState = owner ? signedInStorage(server.url, owner) : undefined;
      const context = await browser.newContext({ baseURL: `${server.url}/app/`, storageState, ...options });
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(String(fault.error().stack)));
      context.on(
        'console',
        (line) => line.text().includes('Content Security Policy') && faults.push(line.text()),
      );
      // As on a plain HTTP page that is not localhost, which is how a phone's browser meets a server at home.
      await context.addInitScript(() => Reflect.deleteProperty(Crypto.prototype, 'randomUUID'));
      const page = await context.newPage();
      await before?.(page);
      await page.goto(`./${at}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'uncaught errors and policy violations in the app').toEqual([]);
  },
});

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Screens that are covered stay in the page, so text is looked for only where it shows. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
