import { dogsApi } from '@buddy/core';
import type { Page } from '@playwright/test';
import { cameraJpeg, meadow } from '../photos/pictures';
import { button } from './fixtures';
import type { Owner } from './owners';

export interface ChosenFile {
  name: string;
  buffer: Buffer;
  mimeType?: string;
}

export async function smallPhoto(name = 'dog.jpg', width = 400): Promise<ChosenFile> {
  return { name, buffer: await cameraJpeg(await meadow(width, 300), 90) };
}

/** Presses a button that opens the picker, and chooses these files in it. */
export async function pickFiles(page: Page, files: ChosenFile[], label = 'Add photos') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles(files.map((file) => ({ mimeType: 'image/jpeg', ...file })));
}

export function choice(page: Page, group: string, option: string) {
  return page.getByRole('radiogroup', { name: group }).getByRole('radio', { name: option, exact: true });
}

/** Fills the fields that a new dog needs, apart from its photo. */
export async function fillDogBasics(page: Page, name: string) {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Birth year').fill(String(new Date().getFullYear() - 3));
  await choice(page, 'Size', 'Small').click();
  await choice(page, 'Sex', 'Female').click();
}

/** Gives the open editor a photo and the required fields, and presses Save. */
export async function fillDogEditor(page: Page, { name }: { name: string }) {
  await pickFiles(page, [await smallPhoto()]);
  await fillDogBasics(page, name);
  await button(page, 'Save').click();
}

export async function savedDogs(owner: Owner) {
  return (await owner.call(dogsApi.mine, { query: {} })).items;
}

/** The next call to this path reaches the server, but its reply never comes back. */
export async function loseOneReply(page: Page, path: string) {
  await page.route(
    ({ pathname }) => pathname === path,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
