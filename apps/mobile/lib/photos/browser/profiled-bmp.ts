import type { Bytes } from '@buddy/core/bytes';
import type { Size } from '../picture';

const FILE_HEADER_BYTES = 14;
const INFO_HEADER_BYTES = 124;
const BIT_FIELDS = 3;
const EMBEDDED_PROFILE = 0x4d424544;
const RGBA_MASKS = [0xff, 0xff00, 0xff0000, 0xff000000];

/**
 * Wraps RGBA pixels and their ICC profile as a BMP. Browsers convert colours only while they decode a file,
 * and this is the one format that needs no encoding.
 */
export function profiledBmp(pixels: Uint8ClampedArray<ArrayBuffer>, size: Size, profile: Bytes): Blob {
  const header = new DataView(new ArrayBuffer(FILE_HEADER_BYTES + INFO_HEADER_BYTES));
  const write = (offset: number, value: number): void => header.setUint32(offset, value, true);
  const writeInfo = (offset: number, value: number): void => write(FILE_HEADER_BYTES + offset, value);

  header.setUint16(0, 0x424d);
  write(2, header.byteLength + profile.length + pixels.length);
  write(10, header.byteLength + profile.length);
  writeInfo(0, INFO_HEADER_BYTES);
  writeInfo(4, size.width);
  // A negative height puts the top row first.
  writeInfo(8, -size.height);
  // One plane of 32 bits.
  writeInfo(12, (32 << 16) | 1);
  writeInfo(16, BIT_FIELDS);
  RGBA_MASKS.forEach((mask, channel) => writeInfo(40 + channel * 4, mask));
  writeInfo(56, EMBEDDED_PROFILE);
  writeInfo(112, INFO_HEADER_BYTES);
  writeInfo(116, profile.length);
  return new Blob([header, profile, pixels], { type: 'image/bmp' });
}
