import { button, expect, openTab, test } from '../testing/fixtures';
import { cardOf } from '../testing/nearby';

function trackHeldPhotos() {
  const held = (window.heldPhotos = new Set());
  const { createObjectURL, revokeObjectURL } = URL;
  URL.createObjectURL = (blob) => {
    const address = createObjectURL(blob);
    held.add(address);
    return address;
  };
  URL.revokeObjectURL = (address) => {
    held.delete(address);
    revokeObjectURL(address);
  };
}

test('no photo that was shown stays in the page after sign-out', async ({ addOwner, openAs }) => {
  await addOwner({ dog: { name: 'Mochi' } });
  const page = await openAs(await addOwner(), { before: (page) => page.addInitScript(trackHeldPhotos) });
  const held = () => page.evaluate(() => window.heldPhotos.size);
  await expect(cardOf(page, 'Mochi').locator('img[src^="blob:"]')).toBeVisible();
  expect(await held()).toBeGreaterThan(0);

  await openTab(page, 'Me');
  await button(page, /^Settings/).click();
  await button(page, /Sign out/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Email me a code')).toBeVisible();
  await expect.poll(held).toBe(0);
});
