import { existsSync, statSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PHOTO_LIMITS } from '@buddy/core';
import { formatBytes, formatMegapixels } from '../../mobile/lib/photos/format';
import type { RefusalReason } from '../../mobile/lib/photos/refusal';
import { servePipeline } from './pipeline-site';
import { optimizeOne, withPipelinePage } from './run-pipeline';

const CAUSES = {
  empty: 'the file is empty',
  broken: 'the file is damaged or incomplete',
  undecodable: 'the picture could not be decoded',
  pdf: 'it is a PDF',
  video: 'it is a video',
  unsupported: 'it is not a JPEG, HEIC, PNG, WebP, AVIF, GIF or BMP',
  unreadable: 'it could not be read',
};

function describe(reason: RefusalReason): string {
  switch (reason.cause) {
    case 'tooManyBytes':
      return `${formatBytes(reason.bytes, Math.ceil)} is over the limit of ${formatBytes(PHOTO_LIMITS.originalBytes)}`;
    case 'tooManyPixels':
      return `${formatMegapixels(reason.pixels)} megapixels is over the limit of ${formatMegapixels(PHOTO_LIMITS.originalPixels)}`;
    default:
      return CAUSES[reason.cause];
  }
}

function stop(message: string): never {
  console.error(`${message}\nUsage: npm run try:photos -- IN OUT`);
  process.exit(2);
}

// npm runs scripts at the repository's root, wherever the command was typed.
const [input, output, ...extra] = process.argv
  .slice(2)
  .map((given) => path.resolve(process.env.INIT_CWD ?? '', given));
if (!input || !output || extra.length > 0) stop('Give a folder of pictures and a folder for the results.');
if (!existsSync(input) || !statSync(input).isDirectory()) stop(`${input} is not a folder.`);
if (input === output) stop('IN and OUT must differ, so that no original is overwritten.');

const names = (await readdir(input))
  .filter(
    (name) => !name.startsWith('.') && statSync(path.join(input, name), { throwIfNoEntry: false })?.isFile(),
  )
  .sort();
const column = Math.max(0, ...names.map((name) => name.length));
await mkdir(output, { recursive: true });

await withPipelinePage(await servePipeline(), async (page) => {
  let written = 0;
  for (const name of names) {
    const outcome = await optimizeOne(page, path.join(input, name));
    if ('refusal' in outcome) {
      console.log(name.padEnd(column), ` refused: ${describe(outcome.refusal)}`, outcome.detail);
      continue;
    }
    await writeFile(path.join(output, `${name}.jpg`), outcome.jpeg);
    written += 1;
    const { originalBytes, bytes, width, height, quality } = outcome.photo;
    console.log(
      name.padEnd(column),
      `${formatBytes(originalBytes).padStart(8)} → ${formatBytes(bytes).padStart(6)}`,
      `${width}×${height}`.padStart(10),
      ` quality ${quality.toFixed(2)}`,
      `${Math.round(outcome.ms)} ms`.padStart(8),
    );
  }
  console.log(`\n${written} written to ${output}, ${names.length - written} refused.`);
});
