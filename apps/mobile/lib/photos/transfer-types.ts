export interface Transfer {
  url: string;
  headers: Record<string, string>;
  /** Sent before the file, so that the server knows them while the file arrives. */
  fields: Record<string, string>;
  uri: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface TransferReply {
  status: number;
  body: string;
}
