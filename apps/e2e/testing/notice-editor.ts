import type { Page } from '@playwright/test';
import { button } from './fixtures';
import { tapMap } from './map';

export const upcomingNotices = (page: Page) => page.getByTestId('upcoming-notice').filter({ visible: true });
export const pastNotices = (page: Page) => page.getByTestId('past-notice').filter({ visible: true });

/** From the editor's fields, through the map, and back. */
export async function placeNoticePin(page: Page, right = 60, down = 0) {
  await button(page, /Choose on the map|Move the pin/).click();
  await tapMap(page, right, down);
  await button(page, 'Use this spot').click();
}

/** Gives an open editor a pin and a landmark, and goes on to Confirm. */
export async function reviewNotice(page: Page, placeName = 'North gate') {
  await placeNoticePin(page);
  await page.getByLabel('Place name').fill(placeName);
  await button(page, 'Review').click();
}
