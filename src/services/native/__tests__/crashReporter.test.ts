import { captureException, init } from '@sentry/react-native';
import { createCrashReporter } from '../crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example/1';

beforeEach(() => jest.clearAllMocks());

test('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined).reportError(new Error('failed'), 'saveTrip');

  expect(init).not.toHaveBeenCalled();
});

test('tags a report with its operation', () => {
  const error = new Error('failed');

  createCrashReporter(DSN).reportError(error, 'saveTrip');

  expect(captureException).toHaveBeenCalledWith(error, { tags: { operation: 'saveTrip' } });
});

test('keeps only the type and stack of an error that quotes user data', () => {
  createCrashReporter(DSN);
  const [{ beforeSend }] = init.mock.lastCall;
  const stacktrace = { frames: [{ function: 'insertTrip' }] };

  const event = beforeSend({
    exception: {
      values: [{ type: 'DrizzleError', value: 'params: Wonderland Trail', stacktrace }],
    },
    breadcrumbs: [{ data: { url: '/places?q=Mowich' } }],
    extra: { title: 'Wonderland Trail' },
    user: { email: 'ana@example.com' },
  });

  expect(event).toEqual({
    exception: { values: [{ type: 'DrizzleError', value: '[removed]', stacktrace }] },
  });
});

test('turns off the native SDK, which would store undeliverable events', () => {
  createCrashReporter(DSN);

  expect(init).toHaveBeenCalledWith(expect.objectContaining({ enableNative: false }));
});
