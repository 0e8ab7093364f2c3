import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

function segment(marker, contents) {
  const length = contents.length + 2;
  return Buffer.concat([Buffer.from([0xff, marker, length >> 8, length]), Buffer.from(contents)]);
}

/** A JPEG's structure around data that means nothing. `metadata` is the size of each EXIF segment. */
export function jpegOf({ width = 4000, height = 3000, bytes = 1000, metadata = [20] } = {}) {
  return Buffer.concat([
    Buffer.from([0xff, 0xd8]),
    ...metadata.map((length) => segment(0xe1, 'Exif\0\0GPS'.padEnd(length))),
    segment(0xc0, [8, height >> 8, height, width >> 8, width, 1, 1, 0x11, 0]),
    segment(0xda, [1, 1, 0, 0, 63, 0]),
    Buffer.alloc(bytes, 7),
    Buffer.from([0xff, 0xd9]),
  ]);
}

let files = 0;

function cacheFile(folder, bytes) {
  const file = new File(Paths.cache, folder, `${++files}.jpg`);
  file.create({ intermediates: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

/** A file where the picker leaves its copies. */
export const pickedFile = (bytes = jpegOf()) => cacheFile('ImagePicker', bytes);

export function cachedFiles(folder = Paths.cache) {
  return folder.list().flatMap((entry) => (entry instanceof Directory ? cachedFiles(entry) : [entry.uri]));
}

/**
 * Stands in for the native halves of expo-image and the manipulator, as their source reads. `upright` is the
 * size that a decoder finds, `png` is the picture saved as one, and like Apple's encoder this one adds EXIF.
 */
export function fakeCodecs({ upright = { width: 4000, height: 3000 }, bytesPerPixel = 0.2, png } = {}) {
  const codecs = { saves: [], openHandles: new Set(), decodes: [], lastRead: null };
  function handle(parts) {
    const made = { ...parts, release: () => codecs.openHandles.delete(made) };
    codecs.openHandles.add(made);
    return made;
  }

  function image({ width, height }) {
    async function saveAsync(options) {
      codecs.saves.push({ width, height, ...options });
      if (options.format === 'png') return { uri: cacheFile('ImageManipulator', png) };
      const bytes = Math.round(width * height * bytesPerPixel * options.compress);
      return { uri: cacheFile('ImageManipulator', jpegOf({ width, height, bytes })) };
    }
    return handle({ width, height, saveAsync });
  }

  Image.loadAsync = jest.fn(async (_source, { maxWidth, maxHeight }) => {
    codecs.decodes.push('downsampled');
    const scale = Math.min(maxWidth / upright.width, maxHeight / upright.height);
    return handle({ width: Math.round(upright.width * scale), height: Math.round(upright.height * scale) });
  });
  ImageManipulator.manipulate = jest.fn((source) => {
    if (typeof source === 'string') {
      codecs.decodes.push('whole');
      codecs.lastRead = Buffer.from(new File(source).bytesSync());
    } else if (!codecs.openHandles.has(source)) throw new Error('The shared object was released');
    let size = typeof source === 'string' ? upright : source;
    const context = handle({
      resize(wanted) {
        size = wanted;
        return context;
      },
      renderAsync: async () => image(size),
    });
    return context;
  });
  return codecs;
}

/** Holds each native upload for the test to answer. */
export function fakeUploads() {
  const uploads = [];
  jest.spyOn(File.prototype, 'upload').mockImplementation(function (url, options) {
    return new Promise((resolve, reject) => {
      options.signal.addEventListener('abort', () => reject(new Error('The operation was aborted.')));
      const answer = (json, status = 200) => resolve({ status, body: JSON.stringify(json) });
      uploads.push({ url, options, jpeg: Buffer.from(this.bytesSync()), answer, fail: reject });
    });
  });
  return uploads;
}
