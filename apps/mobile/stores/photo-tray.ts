import type { PhotoKind } from '@buddy/core';
import { createStore, type StoreApi } from 'zustand';
import { discardFile } from '@/lib/photos/local-files';
import { optimizePhoto, type OptimizedPhoto } from '@/lib/photos/optimize';
import type { PhotoSource, PickedFile } from '@/lib/photos/picked';
import { pickPhotos } from '@/lib/photos/picker';
import type { PhotoRefusal } from '@/lib/photos/refusal';
import { hasLapsed, isUnderWay, type Omission, type TrayPhoto } from '@/lib/photos/tray-photo';
import { uploadPhoto } from '@/lib/photos/upload';
import { randomId } from '@/lib/random-id';

export interface TrayState {
  photos: TrayPhoto[];
  omissions: Omission[];
}

/** The photos of one editor, each going its own way from the picker to the server. */
export interface PhotoTray extends StoreApi<TrayState> {
  add(source: PhotoSource): Promise<void>;
  remove(id: string): void;
  move(id: string, index: number): void;
  retry(id: string): void;
  dismissOmissions(): void;
  /** Retries what failed and waits for what is under way. True if no photo was lost or failed meanwhile. */
  finish(): Promise<boolean>;
  /** Cancels what is under way, and releases every file. */
  close(): void;
}

export function createPhotoTray(kind: PhotoKind, capacity: number, initial: TrayState): PhotoTray {
  const store = createStore(() => initial);
  const jobs = new Map<string, AbortController>();
  const current = (): TrayPhoto[] => store.getState().photos;
  const setPhotos = (photos: TrayPhoto[]): void => store.setState({ photos });
  const put = (next: TrayPhoto): void =>
    setPhotos(current().map((photo) => (photo.id === next.id ? next : photo)));
  const omit = (omission: Omission): void =>
    store.setState(({ omissions }) => ({ omissions: [...omissions, omission] }));
  let closings = 0;
  let adding = Promise.resolve();

  function startJob(id: string): AbortSignal {
    const job = new AbortController();
    jobs.set(id, job);
    return job.signal;
  }

  function release(photo: TrayPhoto): void {
    jobs.get(photo.id)?.abort();
    jobs.delete(photo.id);
    if ('file' in photo) discardFile(photo.file.uri);
  }

  function removeWhere(isGone: (photo: TrayPhoto) => boolean): void {
    current().filter(isGone).forEach(release);
    setPhotos(current().filter((photo) => !isGone(photo)));
  }

  async function upload(id: string, file: OptimizedPhoto): Promise<void> {
    const signal = startJob(id);
    const onProgress = (progress: number): void => put({ id, stage: 'uploading', file, progress });
    onProgress(0);
    try {
      const photo = await uploadPhoto({ uri: file.uri, fields: { kind, clientId: id }, signal, onProgress });
      put({
        id,
        stage: 'uploaded',
        photo,
        fresh: { originalBytes: file.originalBytes, uploadedAt: Date.now() },
      });
      discardFile(file.uri);
    } catch (error) {
      put({ id, stage: 'failed', file, error });
    }
  }

  /** Fills one place from the queue. A file that is refused leaves its place to the next. */
  async function takeFrom(queue: PickedFile[]): Promise<void> {
    const picked = queue.shift();
    if (!picked) return;
    const id = randomId();
    const signal = startJob(id);
    setPhotos([...current(), { id, stage: 'optimizing' }]);
    await optimizePhoto(picked.uri, signal).then(
      (file) => (signal.aborted ? discardFile(file.uri) : void upload(id, file)),
      async ({ reason }: PhotoRefusal) => {
        if (signal.aborted) return;
        omit({ why: 'refused', name: picked.name, reason });
        removeWhere((photo) => photo.id === id);
        await takeFrom(queue);
      },
    );
  }

  async function add(source: PhotoSource): Promise<void> {
    const closingsBefore = closings;
    const picked = await pickPhotos(source, capacity - current().length).catch(() => 'failed' as const);
    store.setState({ omissions: [] });
    if (typeof picked === 'string')
      return omit({ why: picked === 'denied' ? 'cameraDenied' : 'pickerFailed' });

    const room = closings === closingsBefore ? capacity - current().length : 0;
    const surplus = [...picked];
    await Promise.all(Array.from({ length: room }, () => takeFrom(surplus)));
    for (const { uri } of surplus) discardFile(uri);
    if (surplus.length > 0) omit({ why: 'tooMany', names: surplus.map(({ name }) => name) });
  }

  function retry(id: string): void {
    const photo = current().find((candidate) => candidate.id === id);
    if (photo?.stage === 'failed') void upload(id, photo.file);
  }

  function whenIdle(): Promise<void> {
    return new Promise((resolve) => {
      const check = (): void => {
        if (current().some(isUnderWay)) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = store.subscribe(check);
      check();
    });
  }

  return {
    ...store,
    retry,
    remove: (id) => removeWhere((photo) => photo.id === id),
    dismissOmissions: () => store.setState({ omissions: [] }),

    add: (source) => (adding = add(source)),

    move(id, index) {
      const moved = current().filter((photo) => photo.id === id);
      const others = current().filter((photo) => photo.id !== id);
      setPhotos([...others.slice(0, index), ...moved, ...others.slice(index)]);
    },

    async finish() {
      const closingsBefore = closings;
      const told = store.getState().omissions;
      if (current().some(hasLapsed)) {
        omit({ why: 'lapsed' });
        removeWhere(hasLapsed);
      }
      for (const { id } of current()) retry(id);
      // A phone's picker closes before it hands over its files, which may first have to come from the cloud.
      await adding;
      await whenIdle();
      const { photos, omissions } = store.getState();
      const nothingLost =
        closings === closingsBefore && omissions.every((omission) => told.includes(omission));
      return nothingLost && photos.every(({ stage }) => stage === 'uploaded');
    },

    close() {
      closings += 1;
      removeWhere(({ stage }) => stage !== 'uploaded');
    },
  };
}
