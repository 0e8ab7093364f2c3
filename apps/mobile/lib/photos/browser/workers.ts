import type { WorkerReply, WorkerRequest } from './messages';

const IDLE_MS = 60_000;

/** Workers between pictures, with the timers that end them. */
const resting = new Map<Worker, ReturnType<typeof setTimeout>>();

export function ask<Value>(worker: Worker, request: WorkerRequest): Promise<Value> {
  return new Promise((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<WorkerReply<Value>>) =>
      'value' in data ? resolve(data.value) : reject(new Error(data.failure));
    worker.onerror = () => reject(new Error('The photo worker could not start'));
    worker.postMessage(request);
  });
}

function wake(worker: Worker): void {
  clearTimeout(resting.get(worker));
  resting.delete(worker);
}

export function takeWorker(): Worker {
  const [worker = new Worker(new URL('./photo-worker', window.location.href))] = resting.keys();
  wake(worker);
  return worker;
}

/** Keeps a worker ready for the next picture, for a while. */
export function restWorker(worker: Worker): void {
  const retire = (): void => {
    wake(worker);
    worker.terminate();
  };
  worker.onerror = retire;
  worker.postMessage({ call: 'release' } satisfies WorkerRequest);
  resting.set(worker, setTimeout(retire, IDLE_MS));
}

/** A bundle of its own, so that the decoder is fetched only by those who pick a HEIC. */
export function startHeicWorker(): Worker {
  return new Worker(new URL('./heic-worker', window.location.href));
}
