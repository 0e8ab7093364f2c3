import { chromium, type Page } from '@playwright/test';
import type { OptimizedPhoto } from '../../mobile/lib/photos/optimize';
import type { RefusalReason } from '../../mobile/lib/photos/refusal';
import { chromiumOptions } from '../testing/chromium';
import type { PipelineSite } from './pipeline-site';

export type Outcome = { ms: number } & (
  { photo: OptimizedPhoto; jpeg: Buffer } | { refusal: RefusalReason; detail: string }
);

/** Opens the site in Chromium for the length of `use`, then closes both. */
export async function withPipelinePage(
  site: PipelineSite,
  use: (page: Page) => Promise<void>,
): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage();
    await page.goto(site.url);
    await use(page);
  } finally {
    await browser.close();
    site.close();
  }
}

/** Optimizes the files together, as if they had been picked at once. */
export async function optimizeFiles(
  page: Page,
  files: Parameters<Page['setInputFiles']>[1],
): Promise<Outcome[]> {
  await page.setInputFiles('input', files);
  const outcomes = await page.evaluate(() => window.optimizeChosen());
  return outcomes.map((outcome) =>
    'refusal' in outcome
      ? outcome
      : { ms: outcome.ms, photo: outcome.photo, jpeg: Buffer.from(outcome.base64, 'base64') },
  );
}

export async function optimizeOne(page: Page, file: Parameters<Page['setInputFiles']>[1]): Promise<Outcome> {
  const [outcome] = await optimizeFiles(page, file);
  if (!outcome) throw new Error('The browser was given no file');
  return outcome;
}
