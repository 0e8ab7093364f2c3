export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null leaves only the one button, for something that just needs to be read. */
  cancelLabel?: string | null;
  destructive?: boolean;
}
