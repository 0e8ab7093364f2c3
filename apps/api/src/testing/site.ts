import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { accountApi } from '@buddy/core';
import { onTestFinished } from 'vitest';
import type { Environment } from '../lib/settings';
import { createClient } from './client';
import { runCommand } from './command';
import { createScratchDatabase, TEST_DATABASE_URL } from './databases';
import { onboard } from './factories';

// All that is made here lasts until the end of the test.

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'buddy-site-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** The settings of an empty installation: on a database of its own at TEST_DATABASE_URL, or the embedded one. */
export async function scratchSite() {
  const database = TEST_DATABASE_URL ? await createScratchDatabase() : undefined;
  onTestFinished(() => database?.drop());
  return { PORT: '0', DATA_DIR: await scratchFolder(), DATABASE_URL: database?.url };
}

export function run(args: string[], env?: Environment) {
  const command = runCommand(args, env);
  onTestFinished(async () => void (await command.kill()));
  return command;
}

/** Signs up with the code that a server process prints, and goes through onboarding. */
export async function enrolOwner(server: ReturnType<typeof run>, email: string) {
  const url = await server.url();
  const stranger = createClient(url);
  await stranger.call(accountApi.sendCode, { body: { email } });
  const code = await server.printed(new RegExp(`code for ${email}: (\\d{6})`));
  const { token, user } = await stranger.call(accountApi.verifyCode, {
    body: { email, code, pledgeAccepted: true },
  });
  return onboard({ ...createClient(url, token), id: user.id, email, token });
}
