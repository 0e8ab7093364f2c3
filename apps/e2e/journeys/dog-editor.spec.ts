import { dogsApi } from '@buddy/core';
import { fillDogEditor } from '../testing/dog-editor';
import { button, expect, test } from '../testing/fixtures';

test('adds', async ({ addOwner, openAs }) => {
  const owner = await addOwner();
  const page = await openAs(owner, { at: 'me' });
  await button(page, 'Add a dog').click();
  await fillDogEditor(page, { name: 'Kuro' });
  await expect(button(page, /^Edit Kuro/)).toBeVisible();
  expect((await owner.call(dogsApi.mine, { query: {} })).items).toHaveLength(2);
});
