import { longestEdge } from '../picture';
import { decodeScaledJpeg } from './scaled-jpeg';
import { servePictures } from './serve-pictures';
import { bitmapSource, type Source } from './source';

servePictures(async ({ file, header, edge }) => {
  const decodeWhole = async (): Promise<Source> => bitmapSource(await createImageBitmap(file));
  // A JPEG can be decoded at any number of eighths of its size, for much less work. Safari lacks the API.
  const eighths = Math.ceil((8 * edge) / longestEdge(header));
  if (header.format !== 'jpeg' || eighths >= 8 || !('ImageDecoder' in self)) return decodeWhole();
  return decodeScaledJpeg(new Uint8Array(await file.arrayBuffer()), header, eighths).catch(decodeWhole);
});
