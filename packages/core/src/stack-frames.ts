const FRAME = /^ {4}at .+(:\d+:\d+\)?|\(native\))$/;

/** The lines of a stack that name a place in the code. The message, which can quote what someone wrote, is left out. */
export function stackFrames({ message, stack = '' }: Error): string[] {
  return stack
    .replace(`: ${message}\n`, '\n')
    .split('\n')
    .filter((line) => FRAME.test(line));
}
