import Constants from 'expo-constants';
import { disable } from 'promise/setimmediate/rejection-tracking';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { startCrashReporter } from './startCrashReporter';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('promise/setimmediate/rejection-tracking', () => ({ disable: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn(), recordError: jest.fn() }));

const PRIVATE_ERROR = new TypeError('Cannot parse "my secret"\n    at my secret place:1:2');
const crashlyticsHandler = jest.fn();

beforeEach(() => {
  let globalHandler = crashlyticsHandler;
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler)
  };
  Constants.expoConfig.extra.hasFirebase = true;
});

test('passes a fatal error on with its stack frames and without its message', () => {
  startCrashReporter();
  ErrorUtils.getGlobalHandler()(PRIVATE_ERROR, true);
  const [reportedError, isFatal] = crashlyticsHandler.mock.calls[0];
  expect([reportedError.message, isFatal]).toEqual(['TypeError', true]);
  expect(reportedError.stack).toContain('startCrashReporter.test.ts');
  expect(reportedError.stack).not.toContain('secret');
});

test('does not pass a thrown string on', () => {
  startCrashReporter();
  ErrorUtils.getGlobalHandler()('my secret', true);
  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('NonErrorThrown'), true);
});

test('reports a render crash without its message', () => {
  startCrashReporter().reportCrash(PRIVATE_ERROR);
  expect(recordError.mock.calls[0][1].message).toBe('TypeError');
});

test('turns off the reporting of unhandled rejections', () => {
  startCrashReporter();
  expect(disable).toHaveBeenCalled();
});

test('does not start in a build without Firebase credentials', () => {
  Constants.expoConfig.extra.hasFirebase = false;
  startCrashReporter();
  expect(getCrashlytics).not.toHaveBeenCalled();
});
