import { DOG_LIMITS } from '@buddy/core';
import type { Page } from '@playwright/test';
import { addDogFor, pointAt } from '../../api/src/testing/factories';
import { onboard } from './owners';

export const cards = (page: Page) => page.getByTestId('nearby-card');
export const cardOf = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name},`) });

/** The cards that are mounted, from the top of the screen down: recycling leaves them in any order in the page. */
export function cardLabels(page: Page) {
  return cards(page).evaluateAll((rows) =>
    rows
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((row) => row.getAttribute('aria-label') ?? ''),
  );
}

export async function cardNames(page: Page) {
  return (await cardLabels(page)).map((label) => label.split(',')[0]);
}

/** Adds dogs named "Dog 0" and up, ten to an owner, each owner `kmApart` farther away than the last. */
export async function addCrowd(url: string, dogs: number, kmApart: number) {
  const owners = [];
  for (let first = 0; first < dogs; first += DOG_LIMITS.perOwner) {
    const dog = (number: number) => ({
      name: `Dog ${number}`,
      tags: ['fetch', 'mornings', `pack ${number % 7}`],
    });
    const owner = await onboard(url, { home: pointAt(owners.length * kmApart), dog: dog(first) });
    for (let next = first + 1; next < Math.min(dogs, first + DOG_LIMITS.perOwner); next++) {
      await addDogFor(owner, dog(next));
    }
    owners.push(owner);
  }
  return owners;
}

/** The server stops answering, while the web app's own files still load, as a phone's would. */
export async function cutOffServer(page: Page) {
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
}
