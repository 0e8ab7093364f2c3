import { longestEdge } from '../picture';
import { decodeScaledJpeg } from './scaled-jpeg';
import { servePictures } from './serve-pictures';
import { bitmapSource } from './source';

servePictures(async ({ file, header, edge }) => {
  // A JPEG can be decoded at any number of eighths of its size, for much less work.
  const eighths = Math.ceil((8 * edge) / longestEdge(header));
  if (header.format === 'jpeg' && eighths < 8 && 'ImageDecoder' in self) {
    return decodeScaledJpeg(new Uint8Array(await file.arrayBuffer()), header, eighths);
  }
  return bitmapSource(await createImageBitmap(file));
});
