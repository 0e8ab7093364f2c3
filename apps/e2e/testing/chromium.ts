import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** How to start the Chromium that is installed here, cut off from every host but this one. */
export function chromiumOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      'The browser tests need Chromium. Install it (Debian: apt install chromium; macOS: brew install chromium), ' +
        'or set CHROMIUM_PATH to any Chrome or Chromium.',
    );
  }
  return {
    executablePath,
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost', '--disable-quic'],
  };
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Asia/Tokyo',
  hasTouch: true,
  isMobile: true,
};
