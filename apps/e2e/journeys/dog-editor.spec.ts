import { eq } from 'drizzle-orm';
import { dogs } from '../../api/src/db/schema';
import { seriousViolations } from '../testing/accessibility';
import {
  choice,
  fillDogBasics,
  fillDogEditor,
  loseOneReply,
  pickFiles,
  savedDogs,
  smallPhoto,
} from '../testing/dog-editor';
import { button, expect, shown, test } from '../testing/fixtures';

const field = (page, label) => page.getByLabel(label, { exact: true });

test('a dog is added with every field, previewed, edited and deleted', async ({ addOwner, openAs }) => {
  const owner = await addOwner();
  const page = await openAs(owner, { at: 'me' });
  await button(page, 'Add a dog').click();
  await pickFiles(page, [await smallPhoto()]);
  await fillDogBasics(page, ' Kuro ');
  await field(page, 'Birth year').fill('２０２１');
  await page.getByRole('switch', { name: 'Neutered' }).click();
  await page.getByRole('checkbox', { name: 'Shy' }).click();
  await field(page, 'More about their personality').fill('Warms up fast');
  await choice(page, 'Pace', 'Fast').click();
  await choice(page, 'Walk length', 'Long').click();
  await field(page, 'Walk preferences').fill('The river');
  await button(page, 'Add tag senior').click();
  for (const tag of ['#Shiba', 'SHIBA']) {
    await field(page, 'Add a tag').fill(tag);
    await field(page, 'Add a tag').press('Enter');
  }
  await field(page, 'Add a tag').fill('only typed');
  await field(page, 'Cautions').fill('No treats');
  await field(page, 'When we first meet').fill('<b>Slowly</b>');
  expect(await seriousViolations(page)).toEqual([]);
  await button(page, 'Save').click();

  await expect(button(page, /^Edit Kuro/)).toBeVisible();
  expect((await savedDogs(owner))[1]).toMatchObject({
    name: 'Kuro',
    birthYear: 2021,
    size: 'small',
    sex: 'f',
    neutered: true,
    personality: ['shy'],
    personalityNote: 'Warms up fast',
    walkPace: 'fast',
    walkLength: 'long',
    walkPreference: 'The river',
    tags: ['senior', 'Shiba', 'only typed'],
    cautions: 'No treats',
    firstMeetMemo: '<b>Slowly</b>',
  });
  await button(page, 'Preview Kuro’s page').click();
  await expect(page).toHaveURL(/\/dogs\//);
  await page.goBack();

  await button(page, /^Edit Kuro/).click();
  await field(page, 'Name').fill('Shiro');
  await button(page, 'Save').click();
  await button(page, /^Edit Shiro/).click();
  await button(page, 'Delete Shiro').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Shiro was deleted')).toBeVisible();
  await expect(button(page, /^Edit Shiro/)).toBeHidden();
  expect(await savedDogs(owner)).toHaveLength(1);
});

test('each mistake is shown beside its field, and the first is scrolled to', async ({ addOwner, openAs }) => {
  const owner = await addOwner();
  const page = await openAs(owner, { at: 'edit-dog' });
  await field(page, 'Birth year').fill('1950');
  await field(page, 'When we first meet').fill('x'.repeat(301));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Add at least one photo.',
    'Please fill this in.',
    /^Enter \d{4} or more/,
    'Please choose one.',
    'Please choose one.',
    'Use at most 300 characters.',
    /^Not saved yet/,
  ]);
  await expect(shown(page, 'Add at least one photo.')).toBeInViewport();

  await field(page, 'When we first meet').fill('🐕'.repeat(300));
  await fillDogEditor(page, { name: 'Kuro' });
  await expect.poll(() => savedDogs(owner)).toHaveLength(2);
});

test('a sale is warned about before it is saved', async ({ addOwner, openAs }) => {
  const owner = await addOwner();
  const page = await openAs(owner, { at: `edit-dog/${owner.dog.id}` });
  await field(page, 'Cautions').fill('Puppies for sale');
  await button(page, 'Save').click();
  await expect(shown(page, /“for sale” sounds like/)).toBeVisible();
  await button(page, 'Edit').click();
  expect((await savedDogs(owner))[0].cautions).toBe(owner.dog.cautions);
});

test('a lost reply keeps the form, and saving again makes one dog with the later changes', async ({
  addOwner,
  openAs,
}) => {
  const owner = await addOwner();
  const page = await openAs(owner, { at: 'edit-dog', before: (page) => loseOneReply(page, '/dogs') });
  await fillDogEditor(page, { name: 'Kuro' });
  await expect(shown(page, /^Can’t reach the server\. Check/)).toBeVisible();
  await field(page, 'Name').fill('Kuromi');
  await button(page, 'Save').click();
  await expect(shown(page, 'Kuromi is saved')).toBeVisible();
  expect((await savedDogs(owner)).map(({ name }) => name)).toEqual([owner.dog.name, 'Kuromi']);
});

test('the draft and its photos survive a restart, and leaving asks before dropping them', async ({
  addOwner,
  openAs,
}) => {
  const owner = await addOwner();
  const page = await openAs(owner, { at: 'edit-dog' });
  await pickFiles(page, [await smallPhoto()]);
  await fillDogBasics(page, 'Kuro');
  await expect(shown(page, / KB → /)).toBeVisible();
  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('Kuro');
  await expect(choice(page, 'Sex', 'Female')).toBeChecked();
  await expect(shown(page, / KB → /)).toBeVisible();

  const back = page.getByLabel(/back/i).filter({ visible: true });
  await back.click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Kuro');
  await back.click();
  await button(page, 'Discard').click();
  await page.goto('./edit-dog');
  await expect(field(page, 'Name')).toHaveValue('');
});

test('a proof is handed in, judged and replaced, and a moderator’s notes are shown', async ({
  addOwner,
  openAs,
  server,
}) => {
  const owner = await addOwner({ dog: { name: 'Mochi' } });
  const page = await openAs(owner, { at: 'me' });
  await button(page, 'Edit Mochi, No proof yet').click();
  await expect(shown(page, /^Only you and moderators can see the proof/)).toBeVisible();
  await pickFiles(page, [await smallPhoto('proof.jpg', 2400)], 'Add proof');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Mochi, Proof pending')).toBeVisible();
  expect((await savedDogs(owner))[0].proof).toMatchObject({ width: 1600, height: 200 });

  const verdicts = { proofStatus: 'rejected', proofNote: 'No date', hidden: true, hiddenNote: 'An advert' };
  await server.context.db.update(dogs).set(verdicts).where(eq(dogs.id, owner.dog.id));
  await page.reload();
  await expect(shown(page, /^Moderator’s note/)).toHaveText([/No date/, /An advert/]);
  await button(page, 'Edit Mochi, Proof rejected').click();
  await pickFiles(page, [await smallPhoto()], 'Replace proof');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Mochi, Proof pending')).toBeVisible();
});
