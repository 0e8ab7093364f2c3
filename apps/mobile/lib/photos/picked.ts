export type PhotoSource = 'library' | 'camera';

export interface PickedFile {
  uri: string;
  /** Phones do not always give one. */
  name: string | null;
}

/** A picker that was closed gives no files. */
export type PickResult = PickedFile[] | 'denied';
