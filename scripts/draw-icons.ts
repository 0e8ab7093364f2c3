// Draws the app's icons. Run with `npx tsx scripts/draw-icons.ts`.
import sharp from 'sharp';

const BLUE = `<linearGradient id="blue" x2="0" y2="1"><stop stop-color="#2b8cff"/><stop offset="1" stop-color="#0059c2"/></linearGradient>`;

function paw(scale: number): string {
  return `<g fill="#fff" transform="translate(50 50) scale(${scale}) translate(-50 -51)">
    <ellipse cx="23" cy="45" rx="7.5" ry="10" transform="rotate(-28 23 45)"/>
    <ellipse cx="39.5" cy="28" rx="8" ry="11.5" transform="rotate(-10 39.5 28)"/>
    <ellipse cx="60.5" cy="28" rx="8" ry="11.5" transform="rotate(10 60.5 28)"/>
    <ellipse cx="77" cy="45" rx="7.5" ry="10" transform="rotate(28 77 45)"/>
    <path d="M50 46c-9 0-12 8-17 13s-8 9-7 15c2 9 11 10 16 8s11-2 16 0 14 1 16-8c1-6-2-10-7-15s-8-13-17-13z"/>
  </g>`;
}

function tile(corner: number): string {
  return `${BLUE}<rect width="100" height="100" rx="${corner}" fill="url(#blue)"/>${paw(0.86)}`;
}

const PICTURES = [
  { name: 'icon', size: 1024, drawing: tile(0) },
  { name: 'adaptive-icon', size: 1024, drawing: paw(0.58) },
  { name: 'splash', size: 384, drawing: tile(23) },
  { name: 'favicon', size: 64, drawing: tile(23) },
];

for (const { name, size, drawing } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`apps/mobile/assets/${name}.png`);
}
