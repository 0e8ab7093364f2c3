import { accountApi, dogsApi, noticesApi, requestsApi } from '@buddy/core';
import type { Page } from '@playwright/test';
import { button, expect, shown, test } from '../testing/fixtures';
import { placeNoticePin } from '../testing/notice-editor';
import type { Owner } from '../testing/owners';

interface Form {
  at: (neighbour: Owner, me: Owner) => string;
  open?: (page: Page) => Promise<void>;
  field: string;
  submit: string;
  /** The button that follows the warning, if saving takes a second step. */
  confirm?: string;
  stored: (me: Owner) => Promise<unknown>;
}

const FORMS: Record<string, Form> = {
  profile: {
    at: (_neighbour, me) => `edit-dog/${me.dog.id}`,
    field: 'When we first meet',
    submit: 'Save',
    stored: (me) => me.call(dogsApi.mine),
  },
  nickname: {
    at: () => 'settings',
    open: (page) => button(page, /Nickname/).click(),
    field: 'Nickname',
    submit: 'Save',
    stored: (me) => me.call(accountApi.read),
  },
  notice: {
    at: () => 'edit-walk',
    async open(page) {
      await placeNoticePin(page);
      await page.getByLabel('Place name').fill('North gate');
    },
    field: 'Note',
    submit: 'Review',
    confirm: 'Post notice',
    stored: (me) => me.call(noticesApi.list),
  },
  hello: {
    at: (neighbour) => `dogs/${neighbour.dog.id}`,
    open: (page) => button(page, 'Say hello').click(),
    field: 'Message',
    submit: 'Send',
    stored: (me) => me.call(requestsApi.list, { query: { box: 'outgoing' } }),
  },
};

for (const [name, form] of Object.entries(FORMS)) {
  test(`an offer in a ${name} brings a warning, and the owner can edit or go on`, async ({
    addOwner,
    openAs,
  }) => {
    const [neighbour, me] = [await addOwner(), await addOwner()];
    const stored = async () => JSON.stringify(await form.stored(me));
    const page = await openAs(me, { at: form.at(neighbour, me) });
    await form.open?.(page);
    const field = page.getByRole('textbox', { name: form.field });

    await field.fill('Puppies for ＳＡＬＥ');
    await button(page, form.submit).click();
    await expect(shown(page, '“for sale” sounds like a sale')).toBeVisible();
    await button(page, 'Edit').click();
    await expect(field).toHaveValue('Puppies for ＳＡＬＥ');
    expect(await stored()).not.toContain('Puppies');

    await field.fill('里親募集中');
    await button(page, form.submit).click();
    await button(page, 'Go on anyway').click();
    if (form.confirm) await button(page, form.confirm).click();
    await expect.poll(stored).toContain('里親募集中');
  });
}

test('a dog’s own story saves without a warning', async ({ addOwner, openAs }) => {
  const me = await addOwner();
  const story = 'A student in Salem. Mugi was adopted from a shelter last year.';
  const page = await openAs(me, { at: `edit-dog/${me.dog.id}` });
  await page.getByRole('textbox', { name: 'When we first meet' }).fill(story);
  await button(page, 'Save').click();
  await expect.poll(() => me.call(dogsApi.mine)).toMatchObject({ items: [{ firstMeetMemo: story }] });
});
