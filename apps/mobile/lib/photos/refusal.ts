export type RefusalReason =
  | { cause: 'tooManyBytes'; bytes: number }
  | { cause: 'tooManyPixels'; pixels: number }
  | { cause: 'empty' | 'broken' | 'undecodable' | 'pdf' | 'video' | 'unsupported' | 'unreadable' };

/** A file that cannot become a photo, however often it is tried. The screen words the reason. */
export class PhotoRefusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    cause?: unknown,
  ) {
    super(`The photo was refused: ${reason.cause}`, { cause });
    this.name = 'PhotoRefusal';
  }
}
