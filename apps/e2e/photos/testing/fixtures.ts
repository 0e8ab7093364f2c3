import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { PIPELINE, servePipeline, type PipelineSite } from '../pipeline-site';
import { optimizeOne, type Outcome } from '../run-pipeline';

/** The phone's encoder in place of the web's, on the web builds of the Expo modules that it calls. */
const PHONE_ENCODER: Parameters<typeof servePipeline>[0] = {
  plugins: [
    {
      name: 'phone-encoder',
      setup: (build) =>
        build.onResolve({ filter: /^\.\/encoder$/ }, () => ({ path: path.join(PIPELINE, 'encoder.ts') })),
    },
  ],
  alias: {
    'react-native': 'react-native-web',
    'expo-file-system': path.join(import.meta.dirname, 'phone-files.ts'),
  },
  loader: { '.js': 'jsx' },
  define: { __DEV__: 'false', global: 'window', 'process.env': '{"EXPO_OS":"web"}' },
};

interface Fixtures {
  attempt: (buffer: Buffer, name?: string) => Promise<Outcome>;
  /** Fails the test on a refusal. */
  optimize: (buffer: Buffer, name?: string) => Promise<Extract<Outcome, { jpeg: Buffer }>>;
}

export const test = base.extend<Fixtures, { encoder: 'web' | 'phone'; site: PipelineSite }>({
  encoder: ['web', { scope: 'worker', option: true }],
  site: [
    async ({ encoder }, use) => {
      const site = await servePipeline(encoder === 'phone' ? PHONE_ENCODER : {});
      await use(site);
      site.close();
    },
    { scope: 'worker' },
  ],

  async attempt({ page, site }, use) {
    await page.goto(site.url);
    await use((buffer, name = 'photo.jpg') => optimizeOne(page, { name, buffer, mimeType: 'image/jpeg' }));
  },

  optimize: ({ attempt }, use) =>
    use(async (buffer, name) => {
      const outcome = await attempt(buffer, name);
      if ('refusal' in outcome) throw new Error(`Refused as ${outcome.refusal.cause}. ${outcome.detail}`);
      return outcome;
    }),
});

export { expect };
