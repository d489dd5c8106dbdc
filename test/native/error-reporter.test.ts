import * as Sentry from '@sentry/react-native';

import { createErrorReporter } from '@/lib/native/error-reporter';

const SENTINELS = { balance: '987654', offerCode: '2607C03A', note: 'Lucky machine by the bar' };
const SENTINEL_TEXT = Object.values(SENTINELS).join(' ');
const SENTINEL_URL = `https://example.com/${SENTINELS.offerCode}.pdf:${SENTINELS.balance}`;

/** The request bodies that Sentry's own transport passes to `fetch`. */
let requestBodies: string[];
let uncaughtErrorHandler: (error: unknown, isFatal: boolean) => Promise<void>;

const fetchMock = jest.fn(async (_url: string, { body }: { body: string }) => {
  requestBodies.push(body);
  return { status: 200, headers: new Map() };
});

// Sentry installs its global handlers once per process, and calls the previous handler afterwards.
beforeAll(() => {
  Object.assign(globalThis, {
    fetch: fetchMock,
    ErrorUtils: {
      getGlobalHandler: () => jest.fn(),
      setGlobalHandler: (handler: typeof uncaughtErrorHandler) => (uncaughtErrorHandler = handler),
    },
  });
});

beforeEach(() => {
  requestBodies = [];
});

function createReporter() {
  return createErrorReporter({
    dsn: 'https://key@sentry.example.com/1',
    release: 'tidemark@1.0.0',
  });
}

/** An error with the stack of a Hermes release build. */
function createError(message: string): Error {
  const error = new TypeError(message);
  error.stack = [
    `TypeError: ${message}`,
    '    at savePoints (address at index.android.bundle:1:4200)',
    '    at onPress (address at index.android.bundle:1:3100)',
  ].join('\n');
  return error;
}

async function flushEvents() {
  await Sentry.flush();
  return requestBodies.map((body) => JSON.parse(body.split('\n')[2]!));
}

test('nothing is initialized or sent without a DSN', async () => {
  createErrorReporter({ dsn: undefined, release: 'tidemark@1.0.0' }).report(createError('failed'));

  expect(Sentry.getClient()).toBeUndefined();
  expect(await flushEvents()).toEqual([]);
});

test('an event carries the release, the error type and the stack frames', async () => {
  createReporter().report(createError('failed'));

  const [event] = await flushEvents();
  expect(event.release).toBe('tidemark@1.0.0');
  expect(event.exception.values).toMatchObject([
    {
      type: 'TypeError',
      stacktrace: { frames: [{ function: 'onPress' }, { function: 'savePoints' }] },
    },
  ]);
});

test.each([
  ['a message', () => createError(SENTINEL_TEXT)],
  ['a URL on a later line of a message', () => createError(`failed\n${SENTINEL_URL}`)],
  ['a name', () => Object.assign(createError('failed'), { name: SENTINELS.offerCode })],
  ['a property', () => Object.assign(createError('failed'), { cause: SENTINELS, ...SENTINELS })],
  ['a thrown object', () => ({ [SENTINELS.offerCode]: SENTINELS })],
  ['a thrown string', () => SENTINEL_TEXT],
])('no sentinel in the scope or in %s is sent', async (_description, createThrownValue) => {
  const reporter = createReporter();
  Sentry.setContext('state', SENTINELS);
  Sentry.setExtras(SENTINELS);
  Sentry.setTags(SENTINELS);
  Sentry.setUser({ id: SENTINELS.offerCode });
  Sentry.addBreadcrumb({ message: SENTINEL_TEXT, data: { url: SENTINEL_URL } });

  reporter.report(createThrownValue());

  expect(await flushEvents()).toHaveLength(1);
  for (const sentinel of Object.values(SENTINELS)) expect(requestBodies[0]).not.toContain(sentinel);
});

test('an uncaught error is sent without its message', async () => {
  createReporter();

  await uncaughtErrorHandler(createError(SENTINEL_TEXT), true);

  const [event] = await flushEvents();
  expect(event).toMatchObject({ level: 'fatal', exception: { values: [{ type: 'TypeError' }] } });
  expect(requestBodies[0]).not.toContain(SENTINELS.note);
});

test('an event is dropped, and not retried, when Sentry is unreachable', async () => {
  const reporter = createReporter();
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  reporter.report(createError('while offline'));
  await flushEvents();

  reporter.report(Object.assign(createError('back online'), { name: 'RangeError' }));

  expect(await flushEvents()).toMatchObject([{ exception: { values: [{ type: 'RangeError' }] } }]);
});
