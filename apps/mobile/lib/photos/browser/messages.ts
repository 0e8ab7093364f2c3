import type { PictureHeader, Size } from '../picture';

export interface DecodeRequest {
  file: Blob;
  header: PictureHeader;
  /** Nothing larger will be asked for, so a decoder may skip the detail beyond it. */
  edge: number;
}

/** A worker answers `decode` with the upright size or null, `encode` with bytes, and `release` not at all. */
export type WorkerRequest =
  | ({ call: 'decode' } & DecodeRequest)
  | { call: 'encode'; size: Size; quality: number }
  | { call: 'release' };

export type WorkerReply<Value> = { value: Value } | { failure: string };
