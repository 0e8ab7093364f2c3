import type { Bytes } from '@buddy/core/bytes';
import { sameSize, type Size } from '../picture';
import type { DecodeRequest, WorkerReply, WorkerRequest } from './messages';
import { blankCanvas, type Source } from './source';

function onWhite(source: Source, size: Size): OffscreenCanvas {
  const context = blankCanvas(size);
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  source.paint(context, size);
  return context.canvas;
}

/** Makes this worker answer the page's requests, one picture at a time. */
export function servePictures(decode: (request: DecodeRequest) => Promise<Source>): void {
  let source: Source | null = null;
  let canvas: OffscreenCanvas | null = null;

  function clearCanvas(): void {
    // This gives the memory back now, where garbage collection might take minutes.
    if (canvas) canvas.width = canvas.height = 0;
    canvas = null;
  }

  async function encode(size: Size, quality: number): Promise<Bytes> {
    if (!source) throw new Error('No picture is decoded');
    if (canvas && !sameSize(canvas, size)) clearCanvas();
    canvas ??= onWhite(source, size);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return new Uint8Array(await jpeg.arrayBuffer());
  }

  async function open(request: DecodeRequest): Promise<Size | null> {
    source = await decode(request).catch(() => null);
    return source?.size ?? null;
  }

  self.onmessage = async ({ data }: MessageEvent<WorkerRequest>) => {
    if (data.call === 'release') {
      clearCanvas();
      source?.close();
      source = null;
      return;
    }
    const answer = data.call === 'decode' ? open(data) : encode(data.size, data.quality);
    const reply: WorkerReply<unknown> = await answer.then(
      (value) => ({ value }),
      (error: unknown) => ({ failure: String(error) }),
    );
    self.postMessage(reply);
  };
}
