const FRAME = /^ {4}at .+(:\d+:\d+\)?|\(native\))$/;

/** A copy with only the error's kind and its place in the code. A message can quote what someone wrote. */
export function withoutContent(thrown: unknown): Error {
  const { name, message, stack = '' } = thrown instanceof Error ? thrown : new Error();
  const kind = /^\w+$/.test(name) ? name : 'Error';
  const frames = stack
    .replace(`: ${message}\n`, '\n')
    .split('\n')
    .filter((line) => FRAME.test(line));
  return Object.assign(new Error(kind), { name: kind, stack: [kind, ...frames].join('\n') });
}
