import Constants from 'expo-constants';
import fc from 'fast-check';
import { withoutContent } from './without-content';

const mockSent = [];
const mockLoaded = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('@react-native-firebase/crashlytics', () => {
  mockLoaded();
  return {
    // Like the real one, it takes over the global handler when first asked for.
    getCrashlytics: () =>
      global.ErrorUtils.setGlobalHandler((error, fatal) => mockSent.push({ error, fatal })),
    recordError: (_, error) => mockSent.push({ error }),
  };
});

const everythingIn = (error) => JSON.stringify(error, Object.getOwnPropertyNames(error));

describe('a release build', () => {
  const { reportCrash, startCrashReports } = require('.');
  const usualHandler = ErrorUtils.getGlobalHandler();
  beforeEach(() => void (global.__DEV__ = false));
  afterEach(() => {
    global.__DEV__ = true;
    ErrorUtils.setGlobalHandler(usualHandler);
  });

  test('never loads Firebase without its file for this platform', () => {
    Constants.expoConfig.extra = { crashlytics: { ios: false, android: true } };
    startCrashReports();
    reportCrash(new Error('lost'));
    expect(mockLoaded).not.toHaveBeenCalled();
  });

  test('reports caught and uncaught errors by kind and place, without what they quote', () => {
    Constants.expoConfig.extra = { crashlytics: { ios: true } };
    startCrashReports();
    reportCrash(Object.assign(new TypeError('Mugi is shy', { cause: 'Mugi' }), { draft: 'Mugi' }));
    ErrorUtils.getGlobalHandler()(new SyntaxError('Unexpected "Mugi"'), true);
    ErrorUtils.getGlobalHandler()('Mugi', false);

    expect(mockSent.map(({ error, fatal }) => [error.message, fatal])).toEqual([
      ['TypeError', undefined],
      ['SyntaxError', true],
      ['Error', false],
    ]);
    expect(mockSent[0].error.stack).toContain('crash.test.ts');
    for (const { error } of mockSent) expect(everythingIn(error)).not.toContain('Mugi');
  });
});

test('only Hermes’ frames remain, even when the message is laid out like one', () => {
  const frames = '    at send (address at index.android.bundle:1:4096)\n    at apply (native)';
  const line = fc.oneof(fc.string(), fc.constant('    at home (Shibuya:2:14)'));
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const error = new RangeError(lines.join('\n'));
      error.stack = `${error}\n${frames}`;
      expect(withoutContent(error).stack).toBe(`RangeError\n${frames}`);
    }),
    { seed: 7 },
  );
});
