import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: './src/testing/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The default of a second is too little for an event to cross a busy machine.
    expect: { poll: { timeout: 30_000 } },
  },
});
