import type { Page } from '@playwright/test';
import { button } from './fixtures';

export async function signInByEmail(page: Page, email: string) {
  await page.getByRole('checkbox', { name: /walk friends/ }).check();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await button(page, 'Email me a code').click();
  await page.getByLabel('6-digit code').fill('000000');
}

export async function chooseNickname(page: Page, nickname: string) {
  await page.getByLabel('Nickname').fill(nickname);
  await button(page, 'Continue').click();
}
