import { expect, test } from 'vitest';
import { stackFrames } from './stack-frames';

test.each(['', 'Error', 'secret', 'a\n    at secret (file.ts:1:2)\n'])(
  'the message %j leaves only places in the code',
  (message) => {
    const frames = stackFrames(new Error(message));
    expect(frames[0]).toContain('stack-frames.test.ts');
    expect(frames.join()).not.toContain('secret');
  },
);
