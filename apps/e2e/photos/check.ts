import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PHOTO_LIMITS } from '@buddy/core';
import sharp from 'sharp';
import { difference } from './likeness';
import { servePipeline } from './pipeline-site';
import { optimizeOne, withPipelinePage } from './run-pipeline';

const SAMPLES = path.resolve(import.meta.dirname, '../../../../shared/photos');
const MANIFEST = path.join(SAMPLES, 'manifest.tsv');
const MOST_DIFFERENCE = 3;
/** libvips reads these otherwise than browsers do: it assumes a printer's inks, and ignores a PNG's gamma. */
const DISPUTED_KINDS = ['cmyk', 'png-16bit-alpha'];
const MOST_DISPUTED_DIFFERENCE = 12;

type Sample = Partial<Record<'file' | 'kind' | 'upright_width' | 'upright_height', string>>;

async function readManifest(): Promise<Sample[]> {
  const lines = (await readFile(MANIFEST, 'utf8')).trim().split(/\r?\n/);
  const [columns = [], ...rows] = lines.map((line) => line.split('\t'));
  return rows.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
}

async function faultsOf(jpeg: Buffer, original: string, sample: Sample): Promise<string[]> {
  const upright = [Number(sample.upright_width), Number(sample.upright_height)];
  const scale = Math.min(1, PHOTO_LIMITS.longestEdge / Math.max(...upright));
  const wanted = upright.map((edge) => Math.round(edge * scale)).join('×');
  const { format, width, height, exif, xmp } = await sharp(jpeg).metadata();
  // sharp's build of libvips has no HEVC decoder to compare with.
  const apart = sample.kind?.startsWith('heic') ? 0 : await difference(jpeg, original);
  const allowed = DISPUTED_KINDS.includes(sample.kind ?? '') ? MOST_DISPUTED_DIFFERENCE : MOST_DIFFERENCE;
  return [
    format !== 'jpeg' && `is a ${format}`,
    `${width}×${height}` !== wanted && `is ${width}×${height}, not ${wanted}`,
    jpeg.length > PHOTO_LIMITS.bytes && `has ${jpeg.length} bytes`,
    (exif ?? xmp) !== undefined && 'has metadata',
    apart > allowed && `differs from the original by ${apart.toFixed(1)} of 255`,
  ].filter((fault) => fault !== false);
}

if (existsSync(MANIFEST)) {
  const samples = await readManifest();
  await withPipelinePage(await servePipeline(), async (page) => {
    let passed = 0;
    for (const sample of samples) {
      const original = path.join(SAMPLES, sample.file ?? '');
      const outcome = await optimizeOne(page, original);
      const faults =
        'refusal' in outcome
          ? [`was refused: ${outcome.refusal.cause}`]
          : await faultsOf(outcome.jpeg, original, sample);
      if (faults.length === 0) passed += 1;
      else console.error(`${sample.file} ${faults.join(', ')}`);
    }
    console.log(`${passed} of ${samples.length} sample photos came out right.`);
    if (passed < samples.length) process.exitCode = 1;
  });
} else {
  console.log(`Skipped the sample photos: there is no ${MANIFEST}.`);
}
