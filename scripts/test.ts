// Everything that must pass, quickest first.
import { chromiumOptions } from '../apps/e2e/testing/chromium';
import { run } from './run';

try {
  chromiumOptions();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

function step(title: string, command: string, env?: NodeJS.ProcessEnv): void {
  console.log(`\n▸ ${title}`);
  run(command, { env });
}

step('Lint and formatting', 'npm run -s lint');
step('Types', 'npm run -s typecheck');
step('Shared rules', 'npm test -s -w packages/core');
step('Server, on the embedded database', 'npm test -s -w apps/api', { TEST_DATABASE_URL: undefined });
if (process.env.TEST_DATABASE_URL) step('Server, on PostgreSQL', 'npm test -s -w apps/api');
else console.log('\nSkipped the PostgreSQL run, with its races and restarts: TEST_DATABASE_URL is not set.');
step('App components, under the native preset', 'npm test -s -w apps/mobile');
step('Build', 'tsx scripts/build.ts');
step('Journeys in Chromium', 'npm test -s -w apps/e2e');
step('Sample photos', 'tsx apps/e2e/photos/check.ts');
step('Phone bundles and permissions', 'tsx scripts/check-phones.ts');
console.log('\nEverything passed.');
