import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import manifest from '../../../package.json' with { type: 'json' };
import { StartFailure } from './lib/start-failure';
import type { RunningServer, StartOptions } from './start';

const HELP = `Usage: dog-walking-buddy [command]

${manifest.description}

Commands:
  serve                 Serve the API and the web app (the default)
  demo [--empty]        The same in memory, with sign-in code 000000 and sample neighbours
  delete-account EMAIL  Delete an account for good, as its owner could if they were able to sign in

Options:
  -h, --help      Show this text
  -v, --version   Show the version

Settings, as environment variables:
  PORT, HOST           Where to listen (4280 on 127.0.0.1)
  DATA_DIR             Folder for photos and the embedded database
  DATABASE_URL         A PostgreSQL server, in place of the embedded database
  SMTP_URL, MAIL_FROM  Mail server and sender for sign-in codes (printed here without them)
  MODERATOR_EMAILS     Moderators' addresses, separated by commas
  CONTACT_EMAIL        The operator's address, shown in Settings
  MAPBOX_TOKEN         A public token (pk.…) for the street map
  TRUSTED_PROXIES      Proxies whose X-Forwarded-For is believed
  GOOGLE_CLIENT_IDS    Turns on Google sign-in
  APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY
                       Turn on Apple sign-in
  LOG_LEVEL            silent, error, warn (the default), or info for a line per call`;

function chooseMode(words: string[], empty: boolean): StartOptions['mode'] {
  const command = words.join(' ') || 'serve';
  if (command === 'demo') return empty ? 'empty-demo' : 'demo';
  if (command !== 'serve') throw new StartFailure(`Unknown command "${command}". See --help.`);
  if (empty) throw new StartFailure('--empty goes with the demo command. See --help.');
  return command;
}

function announce({ url, context: { standIn, settings } }: RunningServer): void {
  console.log(`Dog Walking Buddy is running at ${url}/app/`);
  if (standIn)
    return console.log('This is a demo: sign in with any email and the code 000000. Nothing is kept.');
  console.log(`${settings.DATABASE_URL ? 'Photos are' : 'Data is'} kept in ${settings.DATA_DIR}`);
  if (!settings.SMTP_URL) console.log('SMTP_URL is not set, so sign-in codes are printed here.');
}

async function deleteAccount([email, ...more]: string[]): Promise<void> {
  if (!email || more.length > 0)
    throw new StartFailure('delete-account takes one email address. See --help.');
  const { deleteAccountByEmail } = await import('./delete-account');
  await deleteAccountByEmail(process.env, email);
  console.log(`Deleted the account of ${email}.`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
      empty: { type: 'boolean', default: false },
    },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(manifest.version);
  if (positionals[0] === 'delete-account') return deleteAccount(positionals.slice(1));

  const mode = chooseMode(positionals, values.empty);
  const { startServer } = await import('./start');
  const server = await startServer({ mode, env: process.env });
  closeWithGrace({ delay: 10_000 }, async ({ err }) => {
    if (err) server.context.log.error({ err }, 'Stopping after an unexpected error');
    await server.close();
  });
  announce(server);
}

/** What the operator can fix gets one line. Anything else keeps its stack. */
function explain(error: NodeJS.ErrnoException): unknown {
  if (error.code === 'EADDRINUSE') return `${error.message}. Set PORT to a free one.`;
  const fixable = error instanceof StartFailure || error.syscall || error.code?.startsWith('ERR_PARSE_ARGS');
  return fixable ? error.message : error;
}

await main().catch((error: NodeJS.ErrnoException) => {
  console.error(explain(error));
  process.exitCode = 1;
});
