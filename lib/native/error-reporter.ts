import * as Sentry from '@sentry/react-native';

import type { ErrorReporter } from '@/lib/services/platform';

export interface ErrorReporterOptions {
  /** Reporting is off without one. */
  dsn: string | undefined;
  release: string;
}

const ERROR_TYPE_PATTERN = /^[A-Za-z]+$/;
const BUNDLE_NAME_PATTERN = /(main\.jsbundle|index\.android\.bundle)$/;

/** Sentry also parses the message lines of `error.stack`, where a URL can pass for a frame. */
function dropMessageFrames(event: Sentry.Event): Sentry.Event {
  for (const { stacktrace } of event.exception?.values ?? []) {
    if (!stacktrace) continue;
    stacktrace.frames = stacktrace.frames?.filter(({ filename = '' }) =>
      BUNDLE_NAME_PATTERN.test(filename),
    );
  }
  return event;
}

function sanitizeFrame(frame: Sentry.StackFrame): Sentry.StackFrame {
  const { filename, lineno, colno } = frame;
  return { filename, function: frame.function, lineno, colno, in_app: frame.in_app };
}

function sanitizeException({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  return {
    type: type && ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.map(sanitizeFrame) },
  };
}

/** Copies an allowlist into a new event. A message can hold a balance, an offer code or a note. */
function sanitizeEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent | null {
  const exceptions = event.exception?.values;
  if (!exceptions) return null;
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    environment: event.environment,
    debug_meta: event.debug_meta,
    exception: { values: exceptions.map(sanitizeException) },
  };
}

/** With a `dsn`, uncaught errors and unhandled promise rejections are reported as well. */
export function createErrorReporter({ dsn, release }: ErrorReporterOptions): ErrorReporter {
  if (!dsn) return { report: () => undefined };

  Sentry.init({
    dsn,
    release,
    // The native SDKs store events on disk and bypass `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    defaultIntegrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      // Before the rewrite, which gives every frame the bundle's name.
      { name: 'DropMessageFrames', processEvent: dropMessageFrames },
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
    ],
    beforeSend: sanitizeEvent,
  });
  return { report: (error) => void Sentry.captureException(error) };
}
